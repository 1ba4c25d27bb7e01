import { router } from 'expo-router';

import { type CalendarDate, getYear } from '@lib/domain/calendarDate';

/** Returns to the Mileage tab on the year of `date`, so that a trip just saved is in the list. */
export function showMileageTab(date: CalendarDate): void {
  router.dismissTo({ pathname: '/mileage', params: { year: getYear(date) } });
}
