import type { DistanceUnit } from '@contracts/common';
import { convertDistance } from '@lib/domain/distance';
import { listRatePeriods, type TripRate } from '@lib/domain/mileageRate';
import type { Trip } from '@lib/domain/records/trip';
import {
  calculateBusinessTotals,
  getTripDistance,
  listMissingDetails,
  type TripKind,
} from '@lib/domain/trip';

import { formatMonthAndDay } from './formatDate';
import { formatCents, formatDistance, formatNumber } from './formatNumber';
import { joinDetails } from './joinDetails';

export const UNIT_NAMES: Record<DistanceUnit, string> = { mi: 'miles', km: 'kilometers' };

export const TRIP_KIND_LABELS: Record<TripKind, string> = {
  business: 'Business',
  commute: 'Commute',
  personal: 'Personal',
};

/** "72.5¢" or "76¢". */
export function formatRate(centsPerMile: number): string {
  return `${formatNumber(centsPerMile, 'compact')}¢`;
}

/** "70¢", "72.5¢, then 76¢ from Jul 1", or null when no rate is bundled for `year`. */
export function formatPublishedRates(year: number): string | null {
  const descriptions = listRatePeriods(year).map(({ centsPerMile, effectiveFrom }, index) =>
    index === 0
      ? formatRate(centsPerMile)
      : `then ${formatRate(centsPerMile)} from ${formatMonthAndDay(effectiveFrom)}`,
  );
  return descriptions.join(', ') || null;
}

/** "24.5 mi". */
export function formatTripDistance(trip: Pick<Trip, 'distance' | 'unit'>, unit: DistanceUnit) {
  return formatDistance(getTripDistance(trip, unit), unit, 'tenths');
}

/** "45,210 to 45,252 mi", or null for a trip entered by distance. */
export function formatOdometerRange(trip: Trip, unit: DistanceUnit): string | null {
  if (trip.startOdometer === null || trip.endOdometer === null) return null;
  const convertValue = (value: number) => convertDistance({ value, unit: trip.unit }, unit);
  const start = formatNumber(convertValue(trip.startOdometer));
  return `${start} to ${formatDistance(convertValue(trip.endOdometer), unit)}`;
}

/** "No purpose or destination", or null for a complete trip. */
export function formatMissingDetails(trip: Trip): string | null {
  const missingDetails = listMissingDetails(trip);
  return missingDetails.length > 0 ? `No ${missingDetails.join(' or ')}` : null;
}

/** "76¢ a mile" or "76¢ a mile, provisional". */
export function formatTripRate({ rateCentsPerMile, isRateProvisional }: TripRate): string {
  return `${formatRate(rateCentsPerMile)} a mile${isRateProvisional ? ', provisional' : ''}`;
}

/** "318 business mi · $241.68". */
export function formatMonthTotal(trips: readonly Trip[], unit: DistanceUnit): string {
  const { distance, deductionCents } = calculateBusinessTotals(trips, unit);
  return joinDetails(`${formatNumber(distance)} business ${unit}`, formatCents(deductionCents));
}

/** "24:18" or "1:02:05". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padDigits = (value: number) => String(value).padStart(2, '0');
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
