import { DIAGNOSE_REQUEST, DIAGNOSE_RESPONSE } from '../../../tests/support/functionRequests';
import { diagnosePhoto } from './diagnose';

function diagnoseWithAnswer(overrides = {}) {
  const answer = { isPhotoUsable: true, ...DIAGNOSE_RESPONSE, ...overrides };
  return diagnosePhoto({ diagnosePhoto: async () => answer }, DIAGNOSE_REQUEST);
}

it('returns only the fields of the contract', async () => {
  await expect(diagnoseWithAnswer({ reasoning: 'Hidden' })).resolves.toEqual(DIAGNOSE_RESPONSE);
});

it('drops unknown and repeated theme tags', async () => {
  const { themeTags } = await diagnoseWithAnswer({ themeTags: ['tires', 'wheels', 'tires'] });
  expect(themeTags).toEqual(['tires']);
});

it('reports an unusable photo although its texts are empty', async () => {
  const result = diagnoseWithAnswer({ isPhotoUsable: false, title: '', explanation: '' });
  await expect(result).rejects.toMatchObject({ code: 'unusablePhoto' });
});

it.each([
  ['severity', 'critical'],
  ['title', ''],
  ['explanation', 'x'.repeat(2_001)],
  ['mechanicText', undefined],
  ['isPhotoUsable', 'yes'],
])('rejects an answer with an invalid %s', async (field, value) => {
  await expect(diagnoseWithAnswer({ [field]: value })).rejects.toMatchObject({
    code: 'invalidAnswer',
    message: expect.stringContaining(field),
  });
});
