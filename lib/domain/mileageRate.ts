import { MILEAGE_RATES, type RatePeriod } from '@constants/mileageRates';

import { type CalendarDate, getYear } from './calendarDate';
import { calculateDeductionCents } from './deduction';
import type { Settings } from './records/documents';
import type { Trip } from './records/trip';

export type RateOverrides = Settings['rateOverridesByYear'];
export type TripRate = Pick<Trip, 'rateCentsPerMile' | 'isRateProvisional'>;

export const FIRST_RATE_YEAR = getYear(MILEAGE_RATES[0].effectiveFrom);

/** A date before the table has the first period; the trip form rejects such dates. */
function findRatePeriod(date: CalendarDate): RatePeriod {
  return MILEAGE_RATES.findLast((period) => period.effectiveFrom <= date) ?? MILEAGE_RATES[0];
}

/** Returns the bundled periods of `year`, oldest first; none when its rate is not published. */
export function listRatePeriods(year: number): RatePeriod[] {
  return MILEAGE_RATES.filter((period) => getYear(period.effectiveFrom) === year);
}

/** Returns the rate that a new trip on `date` gets. */
export function getRateOnDate(date: CalendarDate, overrides: RateOverrides): TripRate {
  const override = overrides[getYear(date)];
  if (override !== undefined) return { rateCentsPerMile: override, isRateProvisional: false };
  const period = findRatePeriod(date);
  return {
    rateCentsPerMile: period.centsPerMile,
    isRateProvisional: getYear(period.effectiveFrom) !== getYear(date),
  };
}

/** A saved trip keeps its rate unless `date` moves it into another rate period or tax year. */
export function getRateAfterEdit(
  trip: Trip,
  date: CalendarDate,
  overrides: RateOverrides,
): TripRate {
  const isSamePeriod =
    getYear(date) === getYear(trip.date) && findRatePeriod(date) === findRatePeriod(trip.date);
  return isSamePeriod
    ? { rateCentsPerMile: trip.rateCentsPerMile, isRateProvisional: trip.isRateProvisional }
    : getRateOnDate(date, overrides);
}

export function applyRate<Fields extends Pick<Trip, 'distance' | 'unit' | 'isBusiness'>>(
  fields: Fields,
  rate: TripRate,
) {
  const trip = { ...fields, ...rate };
  return { ...trip, deductionCents: calculateDeductionCents(trip) };
}

export interface Repricing {
  /** The provisional trips whose year now has a rate, as they would be saved. */
  updatedTrips: Trip[];
  previousCents: number;
  updatedCents: number;
}

export function planRepricing(trips: readonly Trip[], overrides: RateOverrides): Repricing {
  const repricing: Repricing = { updatedTrips: [], previousCents: 0, updatedCents: 0 };
  for (const trip of trips.filter(({ isRateProvisional }) => isRateProvisional)) {
    const rate = getRateOnDate(trip.date, overrides);
    if (rate.isRateProvisional) continue;
    const updatedTrip = applyRate(trip, rate);
    repricing.updatedTrips.push(updatedTrip);
    repricing.previousCents += trip.deductionCents;
    repricing.updatedCents += updatedTrip.deductionCents;
  }
  return repricing;
}
