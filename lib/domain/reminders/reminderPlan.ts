import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { addCalendarDays, toCalendarDate } from '../calendarDate';
import { getDeliveryTime, type Reminder, type ReminderTarget } from './reminder';
import { listReminderEvents, type ReminderEvent, type VehicleSchedule } from './reminderEvents';

/** iOS discards pending notifications beyond this count. */
const MAX_REMINDER_COUNT = 64;
const MAX_BODY_LINE_COUNT = 4;
/** iOS rejects a delivery time that passes while the plan is being scheduled. */
const SCHEDULING_MARGIN_MS = 10_000;

type DayEvents = [ReminderEvent, ...ReminderEvent[]];

/** The odometer prompt is good for one day only. Several items of a vehicle open its schedule. */
function chooseTarget(events: DayEvents): ReminderTarget {
  const odometerEvent = events.find(({ target }) => target.screen === 'odometer');
  if (odometerEvent) return odometerEvent.target;
  const [{ target }, ...otherEvents] = events;
  const hasMoreItems = otherEvents.some((event) => event.target.vehicleId === target.vehicleId);
  return hasMoreItems ? { screen: 'schedule', vehicleId: target.vehicleId } : target;
}

/** Several vehicles often share a headline, such as the January 1 prompt. It is then said once. */
function describeEvents(events: DayEvents): Pick<Reminder, 'title' | 'body'> {
  const [{ headline }] = events;
  const isHeadlineShared = events.every((event) => event.headline === headline);
  const lines = events
    .slice(0, MAX_BODY_LINE_COUNT)
    .map((event) => `${event.vehicleName}: ${isHeadlineShared ? event.detail : event.headline}`);
  if (events.length > lines.length) lines.push(`And ${events.length - lines.length} more`);
  return {
    title: isHeadlineShared ? headline : `${events.length} car care reminders`,
    body: lines.join('\n'),
  };
}

function combineEvents(events: DayEvents): Reminder {
  return { date: events[0].date, ...describeEvents(events), target: chooseTarget(events) };
}

/** Returns the notifications to deliver after `nowMs`: at most one a day, the earliest first. */
export function planReminders(
  vehicleSchedules: readonly VehicleSchedule[],
  nowMs: number,
): Reminder[] {
  const today = toCalendarDate(new Date(nowMs));
  const isTodayOpen = nowMs + SCHEDULING_MARGIN_MS < getDeliveryTime(today).getTime();
  const firstDate = isTodayOpen ? today : addCalendarDays(today, 1);

  const events = vehicleSchedules.flatMap((input) => listReminderEvents(input, firstDate));
  const eventsByDate = groupBy(sortBy(events, 'date'), 'date');
  return Object.values(eventsByDate)
    .slice(0, MAX_REMINDER_COUNT)
    .flatMap(([firstEvent, ...otherEvents]) =>
      firstEvent ? combineEvents([firstEvent, ...otherEvents]) : [],
    );
}
