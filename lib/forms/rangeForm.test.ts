import { createRangeFormSchema, toRangeFormValues } from './rangeForm';

const TODAY = '2026-12-18';

describe('range form', () => {
  const reading = { date: TODAY, batteryPercent: 80, estimatedRange: 400, unit: 'km' };
  const valuesInMiles = toRangeFormValues(reading, 'mi');
  const schema = createRangeFormSchema(TODAY, 'mi', reading);

  it.each(['0', '101'])('rejects a battery level of %s', (batteryPercent) => {
    const { error } = schema.safeParse({ ...valuesInMiles, batteryPercent });

    expect(error.issues).toMatchObject([{ path: ['batteryPercent'], message: 'Enter 1 to 100.' }]);
  });

  it('shows a stored range in the display unit', () => {
    expect(valuesInMiles.estimatedRange).toBe('248.5');
  });

  it('keeps the stored range and unit when another field is edited', () => {
    expect(schema.parse({ ...valuesInMiles, batteryPercent: '81' })).toMatchObject({
      estimatedRange: 400,
      unit: 'km',
    });
  });

  it('stores an edited range in the display unit', () => {
    expect(schema.parse({ ...valuesInMiles, estimatedRange: '250' })).toMatchObject({
      estimatedRange: 250,
      unit: 'mi',
    });
  });
});
