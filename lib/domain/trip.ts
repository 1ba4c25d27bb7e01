import sumBy from 'lodash/sumBy';

import type { DistanceUnit } from '@contracts/common';

import { convertDistance } from './distance';
import type { Trip } from './records/trip';

/** The part of a trip that the user enters. */
export type TripFields = Pick<
  Trip,
  | 'date'
  | 'distance'
  | 'unit'
  | 'startOdometer'
  | 'endOdometer'
  | 'purpose'
  | 'destination'
  | 'isBusiness'
  | 'isCommute'
  | 'parkingAndTollsCents'
>;

export type TripKind = 'business' | 'commute' | 'personal';

export function getTripKind({ isBusiness, isCommute }: TripFields): TripKind {
  if (isBusiness) return 'business';
  return isCommute ? 'commute' : 'personal';
}

export function getTripDistance(trip: Pick<Trip, 'distance' | 'unit'>, unit: DistanceUnit): number {
  return convertDistance({ value: trip.distance, unit: trip.unit }, unit);
}

export function sumTripDistances(trips: readonly Trip[], unit: DistanceUnit): number {
  return sumBy(trips, (trip) => getTripDistance(trip, unit));
}

/** The IRS asks for the purpose and the destination of every business trip. */
export function listMissingDetails(trip: Trip): ('purpose' | 'destination')[] {
  if (!trip.isBusiness) return [];
  return (['purpose', 'destination'] as const).filter((field) => trip[field] === null);
}

export function isIncomplete(trip: Trip): boolean {
  return listMissingDetails(trip).length > 0;
}

export interface BusinessTotals {
  distance: number;
  /** The sum of the stored deductions. */
  deductionCents: number;
  parkingAndTollsCents: number;
}

export function calculateBusinessTotals(
  trips: readonly Trip[],
  unit: DistanceUnit,
): BusinessTotals {
  const businessTrips = trips.filter((trip) => trip.isBusiness);
  return {
    distance: sumTripDistances(businessTrips, unit),
    deductionCents: sumBy(businessTrips, (trip) => trip.deductionCents),
    parkingAndTollsCents: sumBy(businessTrips, (trip) => trip.parkingAndTollsCents ?? 0),
  };
}

export function filterTripsByYear(trips: readonly Trip[], year: number): Trip[] {
  const datePrefix = `${year}-`;
  return trips.filter((trip) => trip.date.startsWith(datePrefix));
}
