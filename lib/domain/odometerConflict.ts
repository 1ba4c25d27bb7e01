import type { DistanceUnit } from '@contracts/common';

import { type CalendarDate, countDaysBetween } from './calendarDate';
import { convertDistance } from './distance';
import type { OdometerEntry } from './odometer';

const MAX_PLAUSIBLE_MILES_PER_DAY = 1_500;

export interface OdometerConflict {
  kind: 'belowPrevious' | 'aboveNext' | 'implausibleIncrease';
  entry: OdometerEntry;
}

export interface OdometerCandidate {
  date: CalendarDate;
  value: number;
  /** The unit of `value` and of the entries. */
  unit: DistanceUnit;
  /** False when the value may be from earlier in its day than the other entries of that day. */
  isLatestOfDay: boolean;
}

/** Compares `candidate` with its neighbours by date. `entries` is latest first and excludes it. */
export function findOdometerConflict(
  entries: readonly OdometerEntry[],
  { date, value, unit, isLatestOfDay }: OdometerCandidate,
): OdometerConflict | null {
  const previous = entries.find((entry) => entry.date <= date);
  const lowerBound = isLatestOfDay ? previous : entries.find((entry) => entry.date < date);
  if (lowerBound && value < lowerBound.value) return { kind: 'belowPrevious', entry: lowerBound };

  const next = entries.findLast((entry) => entry.date > date);
  if (next && value > next.value) return { kind: 'aboveNext', entry: next };

  if (!previous) return null;
  const miles = convertDistance({ value: value - previous.value, unit }, 'mi');
  const dayCount = Math.max(1, countDaysBetween(previous.date, date));
  return miles / dayCount > MAX_PLAUSIBLE_MILES_PER_DAY
    ? { kind: 'implausibleIncrease', entry: previous }
    : null;
}

/** A correction must sort after the entry that it corrects, even if the clock was set back. */
export function getCorrectionTime({ entry }: OdometerConflict, nowMs: number): string {
  return new Date(Math.max(nowMs, Date.parse(entry.enteredAt) + 1)).toISOString();
}
