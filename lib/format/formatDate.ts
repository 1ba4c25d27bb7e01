import { type CalendarDate, countDaysBetween, getYear } from '@lib/domain/calendarDate';

import { formatCount } from './formatNumber';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** "December". `dateOrMonthKey` begins with `YYYY-MM`. */
export function formatMonthName(dateOrMonthKey: string): string {
  return MONTH_NAMES[Number(dateOrMonthKey.slice(5, 7)) - 1] ?? '';
}

/** "Dec". */
export function formatShortMonthName(dateOrMonthKey: string): string {
  return formatMonthName(dateOrMonthKey).slice(0, 3);
}

/** "December" in the current year, otherwise "December 2025". */
export function formatMonth(monthKey: string, today: CalendarDate): string {
  const year = getYear(monthKey);
  const monthName = formatMonthName(monthKey);
  return year === getYear(today) ? monthName : `${monthName} ${year}`;
}

/** "Dec 18". */
export function formatMonthAndDay(date: CalendarDate): string {
  return `${formatShortMonthName(date)} ${Number(date.slice(8))}`;
}

/** "Dec 18, 2026". */
export function formatFullDate(date: CalendarDate): string {
  return `${formatMonthAndDay(date)}, ${getYear(date)}`;
}

/** "Dec 18" in the current year, otherwise "Dec 18, 2025". */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return getYear(date) === getYear(today) ? formatMonthAndDay(date) : formatFullDate(date);
}

/** "9 days", "5 months" or "3 years". */
export function formatDayCount(dayCount: number): string {
  if (dayCount <= 60) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / (365.25 / 12));
  if (monthCount < 24) return formatCount(monthCount, 'month');
  return formatCount(Math.round(monthCount / 12), 'year');
}

/** "today", "yesterday" or "2 days ago". */
export function formatAge(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatDayCount(dayCount)} ago`;
}
