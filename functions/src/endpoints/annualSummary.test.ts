import { ANNUAL_SUMMARY_REQUEST } from '../../../tests/support/functionRequests';
import { generateAnnualSummary } from './annualSummary';

function generateWithAnswer(answer) {
  const model = { generateAnnualSummary: async () => answer };
  return generateAnnualSummary(model, ANNUAL_SUMMARY_REQUEST);
}

it('returns only the narrative', async () => {
  const result = generateWithAnswer({ narrative: 'A quiet year.', totalMiles: 1 });
  await expect(result).resolves.toEqual({ narrative: 'A quiet year.' });
});

it.each([
  ['missing', undefined],
  ['empty', ''],
  ['too long', 'x'.repeat(4_001)],
])('rejects a narrative that is %s', async (_description, narrative) => {
  await expect(generateWithAnswer({ narrative })).rejects.toMatchObject({ code: 'invalidAnswer' });
});
