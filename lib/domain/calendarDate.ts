import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local date as `YYYY-MM-DD`. It names no instant, so a change of time zone leaves it alone. */
export type CalendarDate = string;

export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the current time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** The result is negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}
