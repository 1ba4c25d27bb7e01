import type { DistanceUnit } from '@contracts/common';
import type { CalendarDate } from '@lib/domain/calendarDate';
import { forecastDueDate } from '@lib/domain/forecast';
import type {
  DistanceLimit,
  Occasion,
  ScheduleInput,
  ScheduleState,
  TimeLimit,
} from '@lib/domain/schedule';
import type { Interval } from '@lib/domain/scheduleItems';

import { formatDate, formatDayCount } from './formatDate';
import { formatForecast } from './formatForecast';
import { formatCount, formatDistance, formatStoredDistance } from './formatNumber';
import { joinDetails } from './joinDetails';

/** "Every 5,000 mi or 6 months". */
export function describeInterval(
  { intervalDistance, intervalMonths }: Interval,
  unit: DistanceUnit,
) {
  const distance = intervalDistance && formatStoredDistance(intervalDistance, unit);
  const time =
    intervalMonths === 1 && !distance
      ? 'month'
      : intervalMonths && formatCount(intervalMonths, 'month');
  return `Every ${[distance, time].filter(Boolean).join(' or ')}`;
}

/** "Aug 14 · 84,000 mi". */
export function describeOccasion(
  { date, odometer }: Occasion,
  { vehicle, today }: ScheduleInput,
): string {
  return joinDetails(
    formatDate(date, today),
    odometer !== null && formatDistance(odometer, vehicle.unit),
  );
}

/** "around Dec 27", or null without a forecast or when the time limit comes first. */
export function describeForecast(state: ScheduleState, { odometerEntries, today }: ScheduleInput) {
  const date = forecastDueDate(state, odometerEntries);
  if (date === null || (state.timeLimit && state.timeLimit.dueDate <= date)) return null;
  return formatForecast(date, today);
}

function describeDistanceLimit(limit: DistanceLimit, unit: DistanceUnit, forecast: string | null) {
  const dueText = formatDistance(limit.dueOdometer, unit);
  const distanceText = formatDistance(Math.abs(limit.remainingDistance), unit);
  if (limit.remainingDistance < 0) return `${distanceText} past ${dueText}`;
  if (limit.remainingDistance === 0) return `Now, at ${dueText}`;
  return joinDetails(`In ${distanceText}`, forecast ?? `at ${dueText}`);
}

function describeTimeLimit({ dueDate, remainingDays }: TimeLimit, today: CalendarDate) {
  const dueText = formatDate(dueDate, today);
  if (remainingDays < 0) return `${formatDayCount(-remainingDays)} past ${dueText}`;
  if (remainingDays === 0) return 'Today';
  return joinDetails(`In ${formatDayCount(remainingDays)}`, dueText);
}

/** "In 360 mi · around Dec 27", "In 9 days · Dec 27" or "480 mi past 31,000 mi". */
export function describeNextDue(state: ScheduleState, input: ScheduleInput): string {
  const limit = state.nearestLimit;
  if (limit.kind === 'time') return describeTimeLimit(limit, input.today);
  const forecast = state.status === 'ok' ? null : describeForecast(state, input);
  return describeDistanceLimit(limit, input.vehicle.unit, forecast);
}
