// Floating point puts 8.2 mi at 57.5 cents just below 471.5, so this module computes in integers.
import type { DistanceUnit } from '@contracts/common';

import { MILES_PER_KILOMETER } from './distance';

interface TripDistance {
  distance: number;
  unit: DistanceUnit;
}

interface DeductionInput extends TripDistance {
  rateCentsPerMile: number;
  isBusiness: boolean;
}

const DISTANCE_SCALE = 1e6;
const CONVERSION_SCALE = 1e6;
const RATE_SCALE = 10;
const TOTAL_SCALE = BigInt(DISTANCE_SCALE * CONVERSION_SCALE * RATE_SCALE);

function scaleToInteger(value: number, scale: number): bigint {
  return BigInt(Math.round(value * scale));
}

function toScaledMiles({ distance, unit }: TripDistance): bigint {
  const milesPerUnit = unit === 'mi' ? 1 : MILES_PER_KILOMETER;
  return scaleToInteger(distance, DISTANCE_SCALE) * scaleToInteger(milesPerUnit, CONVERSION_SCALE);
}

/** Multiplies the total miles of `trips` by the rate, and rounds once, half up. */
export function priceMilesCents(trips: readonly TripDistance[], rateCentsPerMile: number): number {
  const scaledMiles = trips.reduce((sum, trip) => sum + toScaledMiles(trip), 0n);
  const scaledCents = scaledMiles * scaleToInteger(rateCentsPerMile, RATE_SCALE);
  return Number((scaledCents + TOTAL_SCALE / 2n) / TOTAL_SCALE);
}

export function calculateDeductionCents(trip: DeductionInput): number {
  return trip.isBusiness ? priceMilesCents([trip], trip.rateCentsPerMile) : 0;
}
