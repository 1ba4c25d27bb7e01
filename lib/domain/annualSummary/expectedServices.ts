import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import { addCalendarDays, addCalendarMonths, type CalendarDate, getYear } from '../calendarDate';
import { convertDistance } from '../distance';
import { calculateDailyDistance, countDrivingDays, forecastDueDate } from '../forecast';
import type { ScheduleItem } from '../records/maintenance';
import type { ScheduleInput, ScheduleState } from '../schedule';

export interface ExpectedService {
  item: ScheduleItem;
  firstDate: CalendarDate;
  occurrenceCount: number;
}

export interface ServiceOutlook {
  year: number;
  /** The earliest first. */
  services: ExpectedService[];
  /** True when distance limits were left out for lack of a forecast. */
  isMissingForecast: boolean;
}

interface OutlookInput extends ScheduleInput {
  schedule: readonly ScheduleState[];
}

/** Work that is already late is assumed to be done today. */
function findFirstDate(state: ScheduleState, { odometerEntries, today }: OutlookInput) {
  if (state.status === 'overdue') return today;
  const date = min([
    state.timeLimit?.dueDate,
    forecastDueDate(state, odometerEntries) ?? undefined,
  ]);
  return date && date < today ? today : date;
}

function countIntervalDays(
  { intervalDistance }: ScheduleItem,
  dailyDistance: number | null,
  input: OutlookInput,
) {
  if (!intervalDistance || dailyDistance === null) return null;
  const dayCount = countDrivingDays(
    convertDistance(intervalDistance, input.vehicle.unit),
    dailyDistance,
  );
  return dayCount === null ? null : Math.max(1, dayCount);
}

/** Assumes that each service is done on the day that it falls due. */
function listServiceDates(
  state: ScheduleState,
  intervalDays: number | null,
  input: OutlookInput,
  year: number,
) {
  const { intervalMonths } = state.item;
  const dates: CalendarDate[] = [];
  let date = findFirstDate(state, input);
  while (date && getYear(date) <= year) {
    if (getYear(date) === year) dates.push(date);
    date = min([
      intervalMonths ? addCalendarMonths(date, intervalMonths) : undefined,
      intervalDays ? addCalendarDays(date, intervalDays) : undefined,
    ]);
  }
  return dates;
}

/** Projects today's schedule onto `year`. Returns null for a year that is over. */
export function projectServices(input: OutlookInput, year: number): ServiceOutlook | null {
  if (year < getYear(input.today)) return null;
  const dailyDistance = calculateDailyDistance(input.odometerEntries);
  const services = input.schedule.flatMap((state) => {
    const dates = listServiceDates(
      state,
      countIntervalDays(state.item, dailyDistance, input),
      input,
      year,
    );
    const [firstDate] = dates;
    return firstDate ? { item: state.item, firstDate, occurrenceCount: dates.length } : [];
  });
  return {
    year,
    services: sortBy(services, 'firstDate'),
    isMissingForecast:
      dailyDistance === null && input.schedule.some((state) => state.distanceLimit),
  };
}
