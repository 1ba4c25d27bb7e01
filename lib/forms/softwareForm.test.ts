import { createSoftwareFormSchema } from './softwareForm';

const TODAY = '2026-12-18';
const parseValues = (values) =>
  createSoftwareFormSchema(TODAY).safeParse({ date: TODAY, version: '2.14', notes: '', ...values });

describe('software form', () => {
  it('keeps the version as text', () => {
    expect(parseValues({ version: ' 2026.10 ' }).data.version).toBe('2026.10');
  });

  it.each([
    [{ version: ' ' }, 'Enter the version.'],
    [{ notes: 'x'.repeat(2001) }, 'Use at most 2,000 characters.'],
  ])('names the cause of a rejection (%#)', (values, message) => {
    expect(parseValues(values).error.issues).toMatchObject([{ message }]);
  });
});
