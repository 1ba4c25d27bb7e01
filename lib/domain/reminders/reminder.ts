import { setHours } from 'date-fns/setHours';
import { z } from 'zod';

import { type CalendarDate, toLocalDate } from '../calendarDate';
import { idSchema } from '../records/fields';

const DELIVERY_HOUR = 9;

/** What a tap opens. It is stored with the notification, outside the app, so it has a schema. */
export const reminderTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('scheduleItem'), vehicleId: idSchema, itemId: idSchema }),
  z.object({ screen: z.enum(['schedule', 'odometer']), vehicleId: idSchema }),
]);
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export interface ReminderMessage {
  date: CalendarDate;
  headline: string;
  detail: string;
}

/** One notification: all the messages of a day. */
export interface Reminder {
  date: CalendarDate;
  title: string;
  body: string;
  target: ReminderTarget;
}

/** Returns the instant, in the current time zone, at which a reminder for `date` is delivered. */
export function getDeliveryTime(date: CalendarDate): Date {
  return setHours(toLocalDate(date), DELIVERY_HOUR);
}
