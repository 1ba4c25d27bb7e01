import type { DistanceUnit } from '@contracts/common';

import { type CalendarDate, countDaysBetween } from './calendarDate';
import { convertToWholeUnits } from './distance';
import type { RecordSet } from './records/collections';
import type { BaseRecord, Odometer } from './records/fields';

const MAX_FRESH_DAYS = 30;

export type OdometerSource = 'odometerReadings' | 'serviceRecords' | 'completions' | 'trips';
export type OdometerRecords = Pick<RecordSet, OdometerSource>;

/** One dated odometer value, in whole display units. */
export interface OdometerEntry {
  source: OdometerSource;
  recordId: string;
  date: CalendarDate;
  value: number;
  enteredAt: string;
  isCorrection: boolean;
}

function listAllEntries(records: OdometerRecords, unit: DistanceUnit): OdometerEntry[] {
  const entries: OdometerEntry[] = [];
  const addEntry = (source: OdometerSource, record: BaseRecord, odometer: Odometer) =>
    entries.push({
      source,
      recordId: record.id,
      date: record.date,
      value: convertToWholeUnits(odometer, unit),
      enteredAt: odometer.correctedAt ?? record.createdAt,
      isCorrection: odometer.correctedAt !== undefined,
    });

  for (const trip of records.trips) {
    if (trip.endOdometer === null) continue;
    addEntry('trips', trip, { value: trip.endOdometer, unit: trip.unit });
  }
  for (const source of ['odometerReadings', 'serviceRecords', 'completions'] as const) {
    for (const record of records[source]) {
      if (record.odometer) addEntry(source, record, record.odometer);
    }
  }
  return entries;
}

function isSupersededBy(entry: OdometerEntry, correction: OdometerEntry): boolean {
  return (
    entry.value > correction.value &&
    entry.date <= correction.date &&
    entry.enteredAt < correction.enteredAt
  );
}

function compareLatestFirst(first: OdometerEntry, second: OdometerEntry): number {
  if (first.date === second.date) return second.value - first.value;
  return first.date < second.date ? 1 : -1;
}

/**
 * Returns the values that no correction superseded: the latest date first, and the highest first
 * within a date. The first entry is therefore the current odometer.
 */
export function listOdometerEntries(records: OdometerRecords, unit: DistanceUnit): OdometerEntry[] {
  const entries = listAllEntries(records, unit);
  const corrections = entries.filter((entry) => entry.isCorrection);
  return entries
    .filter((entry) => !corrections.some((correction) => isSupersededBy(entry, correction)))
    .sort(compareLatestFirst);
}

export function getCurrentOdometer(entries: readonly OdometerEntry[]): number {
  return entries[0]?.value ?? 0;
}

/** The date of the current odometer, without building the entries. `records` is newest first. */
export function findLatestOdometerDate(records: OdometerRecords): CalendarDate | undefined {
  const latestRecords = [
    records.odometerReadings[0],
    records.serviceRecords.find((record) => record.odometer),
    records.completions.find((record) => record.odometer),
    records.trips.find((trip) => trip.endOdometer !== null),
  ];
  return latestRecords
    .flatMap((record) => record?.date ?? [])
    .sort()
    .at(-1);
}

/**
 * Returns the lowest value recorded on `date`, or else interpolates between its neighbours.
 * Outside the recorded period it returns the nearest value.
 */
export function estimateOdometer(entries: readonly OdometerEntry[], date: CalendarDate): number {
  const nextIndex = entries.findLastIndex((entry) => entry.date >= date);
  const next = entries[nextIndex];
  const previous = entries[nextIndex + 1];
  if (!next || !previous) return (next ?? previous)?.value ?? 0;

  const share = countDaysBetween(previous.date, date) / countDaysBetween(previous.date, next.date);
  return Math.round(previous.value + (next.value - previous.value) * share);
}

export function isOdometerStale(entries: readonly OdometerEntry[], today: CalendarDate): boolean {
  const [latest] = entries;
  return !latest || countDaysBetween(latest.date, today) > MAX_FRESH_DAYS;
}
