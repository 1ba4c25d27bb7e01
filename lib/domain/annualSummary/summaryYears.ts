import { type CalendarDate, getMonthKey, getYear } from '../calendarDate';
import type { AnnualSummary } from '../records/aiResults';
import type { RecordSet } from '../records/collections';

/** Returns the years that have records, newest first. `tripYears` includes the unloaded ones. */
export function listSummaryYears(records: RecordSet, tripYears: readonly number[]): number[] {
  const { odometerReadings, completions, serviceRecords, diagnoses, annualSummaries } = records;
  const datedRecords = [...odometerReadings, ...completions, ...serviceRecords, ...diagnoses];
  const years = new Set([
    ...tripYears,
    ...datedRecords.map((record) => getYear(record.date)),
    ...annualSummaries.map((summary) => summary.year),
  ]);
  return [...years].sort((first, second) => second - first);
}

/** In January the year that just ended is the one worth reading. `years` is newest first. */
export function chooseDefaultYear(years: readonly number[], today: CalendarDate): number {
  const currentYear = getYear(today);
  const isJanuary = getMonthKey(today) === `${currentYear}-01`;
  if (isJanuary && years.includes(currentYear - 1)) return currentYear - 1;
  return years[0] ?? currentYear;
}

export function findSummary(records: RecordSet, year: number): AnnualSummary | undefined {
  return records.annualSummaries.find((summary) => summary.year === year);
}

/** One narrative a day for each vehicle and year. Only a success sets `date`. */
export function canGenerateSummary(
  summary: AnnualSummary | undefined,
  today: CalendarDate,
): boolean {
  return summary?.date !== today;
}
