import sortBy from 'lodash/sortBy';

import type { DistanceUnit } from '@contracts/common';

import { type CalendarDate, countDaysBetween, getYear } from './calendarDate';
import { convertDistance, type Distance } from './distance';

export interface YearDistance {
  /** Whole units driven from `startDate` to `endDate`. */
  distance: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** False when the entries begin or end inside the year, so that more may have been driven. */
  isWholeYear: boolean;
  /** True when an end of the year was interpolated between two entries. */
  isEstimated: boolean;
}

interface Point {
  date: CalendarDate;
  value: number;
}

interface Boundary {
  value: number;
  isEstimated: boolean;
}

/** Returns the odometer as `year` began, or null without entries on both sides of that moment. */
function findYearStart(points: Point[], year: number): Boundary | null {
  const newYearsDay = `${year}-01-01`;
  const before = points.findLast((point) => point.date < newYearsDay);
  const after = points.find((point) => point.date >= newYearsDay);
  if (before?.date === `${year - 1}-12-31`) return { value: before.value, isEstimated: false };
  if (after?.date === newYearsDay) return { value: after.value, isEstimated: false };
  if (!before || !after) return null;

  const elapsedShare =
    countDaysBetween(before.date, newYearsDay) / countDaysBetween(before.date, after.date);
  return {
    value: before.value + (after.value - before.value) * elapsedShare,
    isEstimated: before.value !== after.value,
  };
}

/** Returns null when `entries` do not span any part of `year`, or when they decrease across it. */
export function calculateYearDistance(
  entries: readonly { date: CalendarDate; odometer: Distance }[],
  year: number,
  unit: DistanceUnit,
): YearDistance | null {
  const points = sortBy(
    entries.map(({ date, odometer }) => ({ date, value: convertDistance(odometer, unit) })),
    ['date', 'value'],
  );
  const pointsInYear = points.filter((point) => getYear(point.date) === year);
  const yearStart = findYearStart(points, year);
  const yearEnd = findYearStart(points, year + 1);
  const start = yearStart ? { ...yearStart, date: `${year}-01-01` } : pointsInYear[0];
  const end = yearEnd ? { ...yearEnd, date: `${year}-12-31` } : pointsInYear.at(-1);
  if (!start || !end || end.value < start.value) return null;
  if (start.date === end.date && start.value === end.value) return null;

  return {
    distance: Math.round(end.value - start.value),
    startDate: start.date,
    endDate: end.date,
    isWholeYear: yearStart !== null && yearEnd !== null,
    isEstimated: [yearStart, yearEnd].some((boundary) => boundary?.isEstimated),
  };
}
