import fc from 'fast-check';

import { CHARGING_LOCATION_TYPES } from '@lib/domain/records/evLogs';

import {
  createChargingFormSchema,
  createEmptyChargingValues,
  toChargingFormValues,
} from './chargingForm';

const TODAY = '2026-12-18';
const schema = createChargingFormSchema(TODAY);
const parseValues = (values) =>
  schema.safeParse({ ...createEmptyChargingValues(TODAY), kwh: '40', ...values });

describe('charging form', () => {
  it('reads 42,5 as 42.5 kWh', () => {
    expect(parseValues({ kwh: '42,5' }).data.kwh).toBe(42.5);
  });

  it('keeps a blank cost and blank percentages unknown', () => {
    expect(parseValues({}).data).toMatchObject({
      costCents: null,
      startPercent: null,
      endPercent: null,
    });
  });

  it('keeps a cost of zero', () => {
    expect(parseValues({ costCents: '0' }).data.costCents).toBe(0);
  });

  it('accepts an end equal to the start', () => {
    expect(parseValues({ startPercent: '80', endPercent: '80' }).success).toBe(true);
  });

  it.each([
    [{ kwh: '' }, 'kwh', 'Enter the energy added.'],
    [{ kwh: '301' }, 'kwh', 'The limit is 300 kWh.'],
    [{ costCents: '-10' }, 'costCents', "This amount can't be negative."],
    [{ startPercent: '101' }, 'startPercent', 'Enter 0 to 100.'],
    [{ startPercent: '80', endPercent: '79' }, 'endPercent', "The end can't be below the start."],
    [{ date: '2026-12-19' }, 'date', "The date can't be in the future."],
  ])('rejects %j', (values, field, message) => {
    expect(parseValues(values).error.issues).toMatchObject([{ path: [field], message }]);
  });

  it('saves an untouched session unchanged', () => {
    const session = fc.record({
      date: fc.constant(TODAY),
      locationType: fc.constantFrom(...CHARGING_LOCATION_TYPES),
      kwh: fc.integer({ min: 1, max: 300_000 }).map((wattHours) => wattHours / 1000),
      costCents: fc.option(fc.nat(100_000_000)),
      startPercent: fc.option(fc.nat(50)),
      endPercent: fc.option(fc.integer({ min: 50, max: 100 })),
    });

    fc.assert(
      fc.property(session, (fields) => {
        expect(schema.parse(toChargingFormValues(fields))).toEqual(fields);
      }),
      { seed: 3 },
    );
  });
});
