import type { DistanceUnit } from '@contracts/common';
import type { Trip } from '@lib/domain/records/trip';
import { getTripDistance, listMissingDetails, type TripKind } from '@lib/domain/trip';

import { formatDistance, formatNumber } from './formatNumber';

export const TRIP_KIND_LABELS: Record<TripKind, string> = {
  business: 'Business',
  commute: 'Commute',
  personal: 'Personal',
};

/** "72.5¢" or "76¢". */
export function formatRate(centsPerMile: number): string {
  return `${formatNumber(centsPerMile, 'compact')}¢`;
}

/** "24.5 mi". */
export function formatTripDistance(trip: Pick<Trip, 'distance' | 'unit'>, unit: DistanceUnit) {
  return formatDistance(getTripDistance(trip, unit), unit, 'tenths');
}

/** "No purpose or destination", or null for a complete trip. */
export function formatMissingDetails(trip: Trip): string | null {
  const missingDetails = listMissingDetails(trip);
  return missingDetails.length > 0 ? `No ${missingDetails.join(' or ')}` : null;
}
