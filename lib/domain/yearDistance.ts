import { type CalendarDate, getYear } from './calendarDate';
import { estimateOdometer, type OdometerEntry } from './odometer';

export interface YearDistance {
  /** Driven from `startDate` to `endDate`, in the unit of the entries. */
  distance: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** False when the entries begin or end inside the year, so that more may have been driven. */
  isWholeYear: boolean;
  /** True when an end of the year was interpolated between two entries. */
  isEstimated: boolean;
}

/** Trips hold odometer values, so the distance of `year` needs the trips of these years loaded. */
export function listRequiredTripYears(year: number): number[] {
  return [year - 1, year, year + 1];
}

/** Returns the odometer as `year` began, or null without entries on both sides of that moment. */
function findYearStart(entries: readonly OdometerEntry[], year: number) {
  const firstDay = `${year}-01-01`;
  const previous = entries.find((entry) => entry.date < firstDay);
  const next = entries.findLast((entry) => entry.date >= firstDay);
  if (previous?.date === `${year - 1}-12-31`) return { value: previous.value, isEstimated: false };
  if (next?.date === firstDay) return { value: next.value, isEstimated: false };
  if (!previous || !next) return null;
  return { value: estimateOdometer(entries, firstDay), isEstimated: previous.value !== next.value };
}

/**
 * `entries` come from `listOdometerEntries`. Returns null when they span no part of `year`, or
 * decrease across it.
 */
export function calculateYearDistance(
  entries: readonly OdometerEntry[],
  year: number,
): YearDistance | null {
  const entriesInYear = entries.filter((entry) => getYear(entry.date) === year);
  const yearStart = findYearStart(entries, year);
  const yearEnd = findYearStart(entries, year + 1);
  const start = yearStart ? { ...yearStart, date: `${year}-01-01` } : entriesInYear.at(-1);
  const end = yearEnd ? { ...yearEnd, date: `${year}-12-31` } : entriesInYear[0];
  if (!start || !end || end.value < start.value) return null;
  if (start.date === end.date && start.value === end.value) return null;

  return {
    distance: end.value - start.value,
    startDate: start.date,
    endDate: end.date,
    isWholeYear: yearStart !== null && yearEnd !== null,
    isEstimated: [yearStart, yearEnd].some((boundary) => boundary?.isEstimated),
  };
}
