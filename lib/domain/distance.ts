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

/** Keeps `stored` as it is while `typedValue` is what a form showed for it, so units never drift. */
export function editDistance(
  stored: Distance | null | undefined,
  typedValue: number,
  unit: DistanceUnit,
): Distance {
  const isUntouched = stored && convertToWholeUnits(stored, unit) === typedValue;
  return isUntouched ? stored : { value: typedValue, unit };
}
