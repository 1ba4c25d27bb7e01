import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import type { StandardCode } from '@constants/scheduleTemplates';
import { formatMonthAndDay } from '@lib/format/formatDate';
import { formatDistance } from '@lib/format/formatNumber';

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  getYear,
  toLocalDate,
} from '../calendarDate';
import { forecastDueDate } from '../forecast';
import type { ScheduleInput, ScheduleState } from '../schedule';
import { getShortName } from '../vehicle';
import type { ReminderTarget } from './reminder';

const NOTICE_DAYS = 7;
const SOFTWARE_REPEAT_COUNT = 12;

export interface VehicleSchedule extends Omit<ScheduleInput, 'today'> {
  schedule: readonly ScheduleState[];
}

interface Message {
  date: CalendarDate;
  headline: string;
  detail: string;
}

/** One thing to tell the user. The events of a day become one notification. */
export interface ReminderEvent extends Message {
  vehicleName: string;
  target: ReminderTarget;
}

interface MessagePair {
  notice: Message;
  expiry: Message;
}

function createDateMessages({ item, timeLimit }: ScheduleState): MessagePair | null {
  if (!timeLimit) return null;
  const dueDay = formatMonthAndDay(timeLimit.dueDate);
  return {
    notice: {
      date: addCalendarDays(timeLimit.dueDate, -NOTICE_DAYS),
      headline: `Due in a week: ${item.title}`,
      detail: `Due on ${dueDay}.`,
    },
    expiry: {
      date: addCalendarDays(timeLimit.dueDate, 1),
      headline: `Overdue: ${item.title}`,
      detail: `It was due on ${dueDay}.`,
    },
  };
}

function createForecastMessages(
  state: ScheduleState,
  { vehicle, odometerEntries }: VehicleSchedule,
): MessagePair | null {
  const forecastDate = forecastDueDate(state, odometerEntries);
  if (!forecastDate || !state.distanceLimit) return null;
  const dueOdometer = formatDistance(state.distanceLimit.dueOdometer, vehicle.unit);
  return {
    notice: {
      date: addCalendarDays(forecastDate, -NOTICE_DAYS),
      headline: `Due in about a week: ${state.item.title}`,
      detail: `You should reach ${dueOdometer} around ${formatMonthAndDay(forecastDate)}.`,
    },
    expiry: {
      date: forecastDate,
      headline: `Likely due: ${state.item.title}`,
      detail: `It's due at ${dueOdometer}. Check your odometer.`,
    },
  };
}

/** Uses the limit that comes first, among those that have not passed. */
function listLimitMessages(
  state: ScheduleState,
  input: VehicleSchedule,
  firstDate: CalendarDate,
): Message[] {
  // Past the distance limit, "due in a week" by date would be wrong.
  if (state.distanceLimit?.status === 'overdue') return [];
  const pairs = [createDateMessages(state), createForecastMessages(state, input)]
    .filter((pair) => pair !== null)
    .filter((pair) => pair.expiry.date >= firstDate);
  const earliestPair = minBy(pairs, (pair) => pair.expiry.date);
  return earliestPair ? [earliestPair.notice, earliestPair.expiry] : [];
}

/** Few drivers log a check that found no update, so this one repeats each interval after it is due. */
function listSoftwareMessages(
  { item, timeLimit }: ScheduleState,
  firstDate: CalendarDate,
): Message[] {
  const { code, intervalMonths, title } = item;
  if (code !== ('softwareCheck' satisfies StandardCode) || !timeLimit || !intervalMonths) return [];
  const overdueMonths = differenceInCalendarMonths(
    toLocalDate(firstDate),
    toLocalDate(timeLimit.dueDate),
  );
  const firstRepeat = Math.max(1, Math.floor(overdueMonths / intervalMonths));
  return range(firstRepeat, firstRepeat + SOFTWARE_REPEAT_COUNT).map((repeat) => ({
    date: addCalendarMonths(timeLimit.dueDate, repeat * intervalMonths),
    headline: title,
    detail: "Look for an update on the vehicle's screen.",
  }));
}

/** A mileage deduction needs the year's total distance, which a reading on January 1 settles. */
function listNewYearMessages({ records }: VehicleSchedule, firstDate: CalendarDate): Message[] {
  const endingYear = getYear(addCalendarDays(firstDate, -1));
  if (!records.trips.some((trip) => trip.isBusiness && getYear(trip.date) === endingYear))
    return [];
  return [
    {
      date: `${endingYear + 1}-01-01`,
      headline: "Record today's odometer",
      detail: `Your tax report needs the total miles driven in ${endingYear}.`,
    },
  ];
}

/** Returns the vehicle's events from `firstDate` on: the odometer prompt, then items by urgency. */
export function listReminderEvents(
  input: VehicleSchedule,
  firstDate: CalendarDate,
): ReminderEvent[] {
  const vehicleId = input.vehicle.id;
  const vehicleName = getShortName(input.vehicle);
  const toEvents = (messages: Message[], target: ReminderTarget) =>
    messages
      .filter(({ date }) => date >= firstDate)
      .map((message) => ({ ...message, vehicleName, target }));

  return [
    ...toEvents(listNewYearMessages(input, firstDate), { screen: 'odometer', vehicleId }),
    ...input.schedule.flatMap((state) =>
      toEvents(
        [...listLimitMessages(state, input, firstDate), ...listSoftwareMessages(state, firstDate)],
        { screen: 'scheduleItem', vehicleId, itemId: state.item.id },
      ),
    ),
  ];
}
