import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { CalendarDate } from './calendarDate';
import { priceMilesCents } from './deduction';
import type { TripRate } from './mileageRate';
import type { Trip } from './records/trip';
import type { Vehicle } from './records/vehicle';
import { calculateBusinessTotals, getTripKind, sumTripDistances, type TripKind } from './trip';
import type { YearDistance } from './yearDistance';

/** One vehicle's part of an export. */
export interface VehicleLog {
  vehicle: Vehicle;
  /** The trips of the tax year, oldest first. */
  trips: readonly Trip[];
  /** In miles. */
  yearDistance: YearDistance | null;
}

export interface RateSubtotal extends TripRate {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  tripCount: number;
  miles: number;
  /** Total miles times the rate, rounded once. */
  amountCents: number;
}

export interface TaxFigures {
  businessMiles: number;
  commutingMiles: number;
  loggedPersonalMiles: number;
  /** Every other mile on the odometer. Null unless readings cover the year and the logged trips. */
  otherMiles: number | null;
  rateSubtotals: RateSubtotal[];
  /** The sum of `rateSubtotals`, which is how Schedule C computes the deduction. */
  mileageCents: number;
  /** The sum of the deductions of single trips, each of which was rounded. */
  summedTripCents: number;
  parkingAndTollsCents: number;
}

function listRateSubtotals(businessTrips: readonly Trip[]): RateSubtotal[] {
  const tripsByRate = groupBy(
    businessTrips,
    (trip) => `${trip.rateCentsPerMile}/${trip.isRateProvisional}`,
  );
  const subtotals = Object.values(tripsByRate).flatMap((trips) => {
    const [firstTrip, lastTrip] = [trips[0], trips.at(-1)];
    if (!firstTrip || !lastTrip) return [];
    return {
      rateCentsPerMile: firstTrip.rateCentsPerMile,
      isRateProvisional: firstTrip.isRateProvisional,
      firstDate: firstTrip.date,
      lastDate: lastTrip.date,
      tripCount: trips.length,
      miles: sumTripDistances(trips, 'mi'),
      amountCents: priceMilesCents(trips, firstTrip.rateCentsPerMile),
    };
  });
  return sortBy(subtotals, (subtotal) => subtotal.firstDate);
}

export function calculateTaxFigures({ trips, yearDistance }: VehicleLog): TaxFigures {
  const listTrips = (kind: TripKind) => trips.filter((trip) => getTripKind(trip) === kind);
  const business = calculateBusinessTotals(trips, 'mi');
  const commutingMiles = sumTripDistances(listTrips('commute'), 'mi');
  const remainingMiles = yearDistance?.isWholeYear
    ? yearDistance.distance - business.distance - commutingMiles
    : null;
  const rateSubtotals = listRateSubtotals(listTrips('business'));
  return {
    businessMiles: business.distance,
    commutingMiles,
    loggedPersonalMiles: sumTripDistances(listTrips('personal'), 'mi'),
    // Odometers count whole miles, so the remainder can be slightly negative.
    otherMiles: remainingMiles !== null && remainingMiles > -1 ? Math.max(remainingMiles, 0) : null,
    rateSubtotals,
    mileageCents: sumBy(rateSubtotals, (subtotal) => subtotal.amountCents),
    summedTripCents: business.deductionCents,
    parkingAndTollsCents: business.parkingAndTollsCents,
  };
}
