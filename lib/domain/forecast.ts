// Estimates dates from how much the vehicle is driven. An estimate never changes a status.
import { addCalendarDays, type CalendarDate, countDaysBetween } from './calendarDate';
import type { OdometerEntry } from './odometer';
import type { ScheduleState } from './schedule';

/** The data store keeps the trips of this many days before the latest odometer entry loaded. */
export const FORECAST_WINDOW_DAYS = 90;
const MIN_SPAN_DAYS = 14;
/** Driving habits say nothing about a date further away than this. */
const MAX_FORECAST_DAYS = 3_650;

/** Returns the oldest date in the window, or the date before the window if that is too recent. */
function findBaselineDate(entries: readonly OdometerEntry[], latestDate: CalendarDate) {
  const windowStart = addCalendarDays(latestDate, -FORECAST_WINDOW_DAYS);
  const olderIndex = entries.findIndex((entry) => entry.date < windowStart);
  const candidates =
    olderIndex < 0 ? entries.slice(-1) : entries.slice(olderIndex - 1, olderIndex + 1);
  return candidates.find(({ date }) => countDaysBetween(date, latestDate) >= MIN_SPAN_DAYS)?.date;
}

/**
 * Returns the recent distance per day, in the unit of `entries`, which are latest first.
 * Returns null when they span less than two weeks or show no driving.
 */
export function calculateDailyDistance(entries: readonly OdometerEntry[]): number | null {
  const [latest] = entries;
  if (!latest) return null;
  const baselineDate = findBaselineDate(entries, latest.date);
  // The first entry of a date is its highest, so both ends are measured at the end of a day.
  const baseline = entries.find((entry) => entry.date === baselineDate);
  if (!baseline || baseline.value >= latest.value) return null;
  return (latest.value - baseline.value) / countDaysBetween(baseline.date, latest.date);
}

/** Returns the days that it takes to drive `distance`, or null when that is too far to estimate. */
export function countDrivingDays(distance: number, dailyDistance: number): number | null {
  const dayCount = Math.round(distance / dailyDistance);
  return dayCount > MAX_FORECAST_DAYS ? null : dayCount;
}

/**
 * Returns the date on which the odometer reached `value`, or should reach it at `dailyDistance`.
 * It counts from the latest entry, so even a value that is still ahead can give a past date.
 */
export function estimateOdometerDate(
  entries: readonly OdometerEntry[],
  value: number,
  dailyDistance: number,
): CalendarDate | null {
  const previousIndex = entries.findIndex((entry) => entry.value < value);
  const previous = entries[previousIndex];
  if (!previous) return null;
  const next = entries[previousIndex - 1];
  const distance = value - previous.value;
  const dayCount = next
    ? Math.ceil(
        (distance / (next.value - previous.value)) * countDaysBetween(previous.date, next.date),
      )
    : countDrivingDays(distance, dailyDistance);
  return dayCount === null ? null : addCalendarDays(previous.date, dayCount);
}

/** Returns null when the item has no distance limit ahead, or there is no basis for an estimate. */
export function forecastDueDate(
  { distanceLimit }: Pick<ScheduleState, 'distanceLimit'>,
  entries: readonly OdometerEntry[],
): CalendarDate | null {
  if (!distanceLimit || distanceLimit.remainingDistance < 0) return null;
  const dailyDistance = calculateDailyDistance(entries);
  if (dailyDistance === null) return null;
  return estimateOdometerDate(entries, distanceLimit.dueOdometer, dailyDistance);
}
