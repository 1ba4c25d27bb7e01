import type { DistanceUnit } from '@contracts/common';

export const MILES_PER_KILOMETER = 0.621371;

export interface Distance {
  value: number;
  unit: DistanceUnit;
}

export function convertDistance(distance: Distance, unit: DistanceUnit): number {
  if (distance.unit === unit) return distance.value;
  return unit === 'mi'
    ? distance.value * MILES_PER_KILOMETER
    : distance.value / MILES_PER_KILOMETER;
}

/** Odometers and intervals are shown and compared in whole units. */
export function convertToWholeUnits(distance: Distance, unit: DistanceUnit): number {
  return Math.round(convertDistance(distance, unit));
}
