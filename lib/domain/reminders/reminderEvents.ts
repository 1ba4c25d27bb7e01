import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import range from 'lodash/range';

import type { StandardCode } from '@constants/scheduleTemplates';

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  getYear,
  toLocalDate,
} from '../calendarDate';
import type { ScheduleInput, ScheduleState } from '../schedule';
import { getShortName } from '../vehicle';
import { listDueMessages } from './dueMessages';
import type { ReminderMessage, ReminderTarget } from './reminder';

const SOFTWARE_REPEAT_COUNT = 12;

export interface VehicleSchedule extends Omit<ScheduleInput, 'today'> {
  schedule: readonly ScheduleState[];
}

/** One thing to tell the user. The events of a day become one notification. */
export interface ReminderEvent extends ReminderMessage {
  vehicleName: string;
  target: ReminderTarget;
}

/** Few drivers log a check that found no update, so this one repeats each interval after it is due. */
function listSoftwareMessages(
  { item, timeLimit }: ScheduleState,
  firstDate: CalendarDate,
): ReminderMessage[] {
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
function listNewYearMessages(
  { records }: VehicleSchedule,
  firstDate: CalendarDate,
): ReminderMessage[] {
  const endingYear = getYear(addCalendarDays(firstDate, -1));
  if (!records.trips.some((trip) => trip.isBusiness && getYear(trip.date) === endingYear))
    return [];
  return [
    {
      date: `${endingYear + 1}-01-01`,
      headline: "Record today's odometer",
      detail: `It completes your ${endingYear} tax report.`,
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
  const toEvents = (messages: ReminderMessage[], target: ReminderTarget) =>
    messages
      .filter(({ date }) => date >= firstDate)
      .map((message) => ({ ...message, vehicleName, target }));

  return [
    ...toEvents(listNewYearMessages(input, firstDate), { screen: 'odometer', vehicleId }),
    ...input.schedule.flatMap((state) =>
      toEvents(
        [...listDueMessages(state, input, firstDate), ...listSoftwareMessages(state, firstDate)],
        { screen: 'scheduleItem', vehicleId, itemId: state.item.id },
      ),
    ),
  ];
}
