import sortBy from 'lodash/sortBy';

import type { DistanceUnit } from '@contracts/common';

import { addCalendarMonths, type CalendarDate, countDaysBetween } from './calendarDate';
import { type CompletionEvent, listCompletionEvents } from './completionEvents';
import { convertDistance, convertToWholeUnits } from './distance';
import { estimateOdometer, getCurrentOdometer, type OdometerEntry } from './odometer';
import type { RecordSet } from './records/collections';
import type { ScheduleItem } from './records/maintenance';
import type { Vehicle } from './records/vehicle';

const STATUSES_BY_URGENCY = ['overdue', 'due', 'dueSoon', 'ok'] as const;
export type ScheduleStatus = (typeof STATUSES_BY_URGENCY)[number];

const MILE_THRESHOLDS = { due: 500, dueSoon: 1_500 };
const DAY_THRESHOLDS = { due: 14, dueSoon: 45 };
const TYPICAL_MILES_PER_MONTH = 1_000;

interface Urgency {
  status: ScheduleStatus;
  /** The share of the interval that is left; negative when overdue. */
  remainingShare: number;
}

export interface DistanceLimit extends Urgency {
  kind: 'distance';
  dueOdometer: number;
  remainingDistance: number;
}

export interface TimeLimit extends Urgency {
  kind: 'time';
  dueDate: CalendarDate;
  remainingDays: number;
}

export interface Occasion {
  date: CalendarDate;
  odometer: number | null;
}

/** What is derived for one item. Distances are in whole display units. */
export interface ScheduleState extends Urgency {
  item: ScheduleItem;
  lastDone: Occasion | null;
  distanceLimit: DistanceLimit | null;
  timeLimit: TimeLimit | null;
  /** The limit that sets the status. */
  nearestLimit: DistanceLimit | TimeLimit;
  /** True when the item is ok only because its past is unknown. */
  hasNoRecord: boolean;
}

export interface ScheduleInput {
  vehicle: Vehicle;
  records: RecordSet;
  odometerEntries: readonly OdometerEntry[];
  today: CalendarDate;
}

function getStatus(remaining: number, thresholds: typeof MILE_THRESHOLDS): ScheduleStatus {
  if (remaining < 0) return 'overdue';
  if (remaining <= thresholds.due) return 'due';
  return remaining <= thresholds.dueSoon ? 'dueSoon' : 'ok';
}

function sortByUrgency<Value extends Urgency>(values: Value[]): Value[] {
  return sortBy(values, [
    (value) => STATUSES_BY_URGENCY.indexOf(value.status),
    (value) => value.remainingShare,
  ]);
}

function deriveDistanceLimit(
  odometer: { start: number; current: number },
  interval: number,
  unit: DistanceUnit,
): DistanceLimit {
  const dueOdometer = odometer.start + interval;
  const remainingDistance = dueOdometer - odometer.current;
  const remainingMiles = convertDistance({ value: remainingDistance, unit }, 'mi');
  return {
    kind: 'distance',
    dueOdometer,
    remainingDistance,
    remainingShare: remainingDistance / interval,
    status: getStatus(remainingMiles, MILE_THRESHOLDS),
  };
}

function deriveTimeLimit(start: CalendarDate, monthCount: number, today: CalendarDate): TimeLimit {
  const dueDate = addCalendarMonths(start, monthCount);
  const remainingDays = countDaysBetween(today, dueDate);
  return {
    kind: 'time',
    dueDate,
    remainingDays,
    remainingShare: remainingDays / countDaysBetween(start, dueDate),
    status: getStatus(remainingDays, DAY_THRESHOLDS),
  };
}

/** A superseded odometer has no entry, so it counts as unknown. */
export function resolveOccasion(
  event: CompletionEvent,
  entries: readonly OdometerEntry[],
): Occasion {
  const entry = entries.find(
    ({ source, recordId }) => source === event.source && recordId === event.recordId,
  );
  return { date: event.date, odometer: entry?.value ?? null };
}

/** The age counts from the end of the model year, the latest that the vehicle was built. */
function wasOlderThanInterval(vehicle: Vehicle, item: ScheduleItem): boolean {
  if (item.intervalMonths === null) return false;
  return addCalendarMonths(`${vehicle.year}-12-31`, item.intervalMonths) < item.date;
}

export function deriveScheduleState(item: ScheduleItem, input: ScheduleInput): ScheduleState {
  const { vehicle, odometerEntries, today } = input;
  const [lastEvent] = listCompletionEvents(input.records, item.code);
  const lastDone = lastEvent ? resolveOccasion(lastEvent, odometerEntries) : null;
  const startDate = lastDone?.date ?? item.date;
  const odometer = {
    start: lastDone?.odometer ?? estimateOdometer(odometerEntries, startDate),
    current: getCurrentOdometer(odometerEntries),
  };

  const interval =
    item.intervalDistance && convertToWholeUnits(item.intervalDistance, vehicle.unit);
  const distanceLimit = interval ? deriveDistanceLimit(odometer, interval, vehicle.unit) : null;
  const timeLimit = item.intervalMonths
    ? deriveTimeLimit(startDate, item.intervalMonths, today)
    : null;
  const [nearestLimit] = sortByUrgency(
    [distanceLimit, timeLimit].filter((limit) => limit !== null),
  );
  if (!nearestLimit) throw new Error(`Schedule item ${item.id} has no interval`);

  const wasPastInterval =
    (interval !== null && odometer.start > interval) || wasOlderThanInterval(vehicle, item);
  return {
    item,
    lastDone,
    distanceLimit,
    timeLimit,
    nearestLimit,
    status: nearestLimit.status,
    remainingShare: nearestLimit.remainingShare,
    hasNoRecord: !lastDone && nearestLimit.status === 'ok' && wasPastInterval,
  };
}

function estimateIntervalMonths({ intervalDistance, intervalMonths }: ScheduleItem): number {
  const miles = intervalDistance ? convertDistance(intervalDistance, 'mi') : Infinity;
  return Math.min(miles / TYPICAL_MILES_PER_MONTH, intervalMonths ?? Infinity);
}

/** Returns the enabled items, the most urgent first. */
export function deriveSchedule(input: ScheduleInput): ScheduleState[] {
  const enabledItems = input.records.scheduleItems.filter((item) => item.isEnabled);
  // On a newly added vehicle every share is equal, and the shortest interval is due first.
  const items = sortBy(enabledItems, [estimateIntervalMonths, 'title']);
  return sortByUrgency(items.map((item) => deriveScheduleState(item, input)));
}

export function needsAttention({ status }: ScheduleState): boolean {
  return status === 'due' || status === 'overdue';
}
