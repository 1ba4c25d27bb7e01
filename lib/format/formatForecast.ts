import { type CalendarDate, countDaysBetween, getYear } from '@lib/domain/calendarDate';

import { formatMonthAndDay, formatShortMonthName } from './formatDate';

/** Further ahead, a day would suggest a precision that the estimate lacks. */
const MAX_DAYS_WITH_DAY_PRECISION = 120;

/** "around Dec 27", "around Mar 2029" or "likely due by now". */
export function formatForecast(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 0) return 'likely due by now';
  if (dayCount <= MAX_DAYS_WITH_DAY_PRECISION) return `around ${formatMonthAndDay(date)}`;
  return `around ${formatShortMonthName(date)} ${getYear(date)}`;
}
