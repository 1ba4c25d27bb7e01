import minBy from 'lodash/minBy';

import { formatMonthAndDay } from '@lib/format/formatDate';
import { formatDistance } from '@lib/format/formatNumber';

import { addCalendarDays, type CalendarDate } from '../calendarDate';
import { calculateDailyDistance, estimateOdometerDate } from '../forecast';
import type { ScheduleInput, ScheduleState } from '../schedule';
import type { ReminderMessage } from './reminder';

const NOTICE_DAYS = 7;

type OdometerInput = Pick<ScheduleInput, 'vehicle' | 'odometerEntries'>;

/** What is said about one limit of an item: `notice` ahead of it and `expiry` once it has passed. */
interface LimitMessages {
  notice: ReminderMessage | null;
  expiry: ReminderMessage;
  isOverdue: boolean;
}

function createTimeMessages({ item, timeLimit }: ScheduleState): LimitMessages | null {
  if (!timeLimit) return null;
  const dueDay = formatMonthAndDay(timeLimit.dueDate);
  return {
    notice: {
      date: addCalendarDays(timeLimit.dueDate, -NOTICE_DAYS),
      headline: `${item.title} due in a week`,
      detail: `Due on ${dueDay}.`,
    },
    expiry: {
      date: addCalendarDays(timeLimit.dueDate, 1),
      headline: `${item.title} overdue`,
      detail: `It was due on ${dueDay}.`,
    },
    isOverdue: timeLimit.status === 'overdue',
  };
}

/**
 * Each message is for the morning after the odometer passes a value, by forecast or by a logged
 * entry. Counting back from the forecast instead would skip a message whenever a long drive
 * moves the forecast.
 */
function createDistanceMessages(
  { item, distanceLimit }: ScheduleState,
  { vehicle, odometerEntries }: OdometerInput,
): LimitMessages | null {
  const dailyDistance = calculateDailyDistance(odometerEntries);
  if (!distanceLimit || dailyDistance === null) return null;
  const { dueOdometer, status } = distanceLimit;
  const dueDate = estimateOdometerDate(odometerEntries, dueOdometer, dailyDistance);
  if (!dueDate) return null;

  const noticeOdometer = dueOdometer - (NOTICE_DAYS + 1) * dailyDistance;
  const noticeEve = estimateOdometerDate(odometerEntries, noticeOdometer, dailyDistance);
  const dueText = formatDistance(dueOdometer, vehicle.unit);
  const isOverdue = status === 'overdue';
  return {
    notice:
      noticeEve === null
        ? null
        : {
            date: addCalendarDays(noticeEve, 1),
            headline: `${item.title} due soon`,
            detail: `You should reach ${dueText} around ${formatMonthAndDay(dueDate)}.`,
          },
    expiry: {
      date: addCalendarDays(dueDate, 1),
      headline: `${item.title} ${isOverdue ? 'overdue' : 'likely due'}`,
      detail: isOverdue ? `It was due at ${dueText}.` : `Due at ${dueText}. Check your odometer.`,
    },
    isOverdue,
  };
}

/** Speaks of the limit that comes first, among those whose expiry is `firstDate` or later. */
export function listDueMessages(
  state: ScheduleState,
  input: OdometerInput,
  firstDate: CalendarDate,
): ReminderMessage[] {
  const isOverdue = state.status === 'overdue';
  const limits = [createTimeMessages(state), createDistanceMessages(state, input)]
    .filter((limit) => limit !== null)
    // Once one limit has passed, "due soon" by the other would be wrong.
    .filter((limit) => limit.isOverdue === isOverdue && limit.expiry.date >= firstDate);
  const limit = minBy(limits, ({ expiry }) => expiry.date);
  if (!limit) return [];
  const { notice, expiry } = limit;
  return notice && !isOverdue && notice.date < expiry.date ? [notice, expiry] : [expiry];
}
