import { MILEAGE_RATES } from '@constants/mileageRates';

import { buildTrip } from '../../dev/builders';
import { getYear } from './calendarDate';
import {
  applyRate,
  FIRST_RATE_YEAR,
  getRateAfterEdit,
  getRateOnDate,
  listRatePeriods,
  planRepricing,
} from './mileageRate';

const lastPeriod = MILEAGE_RATES.at(-1);
const unpublishedYear = getYear(lastPeriod.effectiveFrom) + 1;

describe('the rate of a new trip', () => {
  test.each([
    ['2026-06-30', 7250],
    ['2026-07-01', 7600],
    ['2011-01-01', 5100],
    ['2022-07-01', 6250],
  ])('prices 100 mi on %s at %i cents', (date, expectedCents) => {
    const trip = { distance: 100, unit: 'mi', isBusiness: true };
    expect(applyRate(trip, getRateOnDate(date, {})).deductionCents).toBe(expectedCents);
  });

  test('is the last bundled rate, marked provisional, after the table ends', () => {
    expect(getRateOnDate(`${unpublishedYear}-01-01`, {})).toEqual({
      rateCentsPerMile: lastPeriod.centsPerMile,
      isRateProvisional: true,
    });
  });

  test('is the override of its year, which is final', () => {
    expect(getRateOnDate(`${unpublishedYear}-03-01`, { [unpublishedYear]: 78.5 })).toEqual({
      rateCentsPerMile: 78.5,
      isRateProvisional: false,
    });
  });

  test('ignores the override of another year', () => {
    expect(getRateOnDate('2025-12-31', { 2026: 99 }).rateCentsPerMile).toBe(70);
  });

  test('is bundled from January 1 of every year in the table', () => {
    for (let year = FIRST_RATE_YEAR; year < unpublishedYear; year++) {
      expect(listRatePeriods(year)[0].effectiveFrom).toBe(`${year}-01-01`);
    }
  });
});

describe('the rate of an edited trip', () => {
  const trip = buildTrip({ date: '2026-06-01', rateCentsPerMile: 67 });

  test('is kept within its rate period', () => {
    expect(getRateAfterEdit(trip, '2026-06-30', { 2026: 70 }).rateCentsPerMile).toBe(67);
  });

  test('is looked up again in another rate period', () => {
    expect(getRateAfterEdit(trip, '2026-07-01', {}).rateCentsPerMile).toBe(76);
  });

  test('stops being provisional when the trip moves into a published year', () => {
    const provisionalTrip = buildTrip({ date: `${unpublishedYear}-01-02` });
    const rate = getRateAfterEdit(provisionalTrip, `${unpublishedYear - 1}-12-31`, {});
    expect(rate.isRateProvisional).toBe(false);
  });
});

describe('repricing', () => {
  const date = `${unpublishedYear}-01-02`;
  const provisionalTrip = buildTrip({ date, distance: 100, rateCentsPerMile: 76 });

  test('reports the totals before and after', () => {
    expect(planRepricing([provisionalTrip], { [unpublishedYear]: 80 })).toMatchObject({
      previousCents: 7600,
      updatedCents: 8000,
      updatedTrips: [{ rateCentsPerMile: 80, isRateProvisional: false, deductionCents: 8000 }],
    });
  });

  test('waits until the year has a rate', () => {
    expect(planRepricing([provisionalTrip], {}).updatedTrips).toEqual([]);
  });

  test('follows an app update that bundles the rate', () => {
    const trip = buildTrip({ date: '2026-01-02', rateCentsPerMile: 70, isRateProvisional: true });
    expect(planRepricing([trip], {}).updatedTrips[0].rateCentsPerMile).toBe(72.5);
  });

  test('leaves trips with a final rate alone', () => {
    expect(planRepricing([buildTrip({ date: '2026-03-01' })], { 2026: 80 }).updatedTrips).toEqual(
      [],
    );
  });
});
