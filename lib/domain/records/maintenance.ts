import { z } from 'zod';

import { MAX_INTERVAL_MONTHS } from '@constants/limits';
import { lineItemSchema, MAX_LINE_ITEM_COUNT } from '@contracts/extractReceipt';

import {
  baseRecordSchema,
  centsSchema,
  distanceSchema,
  idSchema,
  nameSchema,
  odometerSchema,
} from './fields';

const MAX_SCHEDULE_CODE_COUNT = 100;

export const odometerReadingSchema = baseRecordSchema.extend({ odometer: odometerSchema });
export type OdometerReading = z.infer<typeof odometerReadingSchema>;

/** `date` is the day on which the item was added; its first interval starts then. */
export const scheduleItemSchema = baseRecordSchema
  .extend({
    /** A template's code, or the item's own id for a custom item. */
    code: idSchema,
    title: nameSchema,
    intervalDistance: distanceSchema.refine(({ value }) => value > 0).nullable(),
    intervalMonths: z.int().min(1).max(MAX_INTERVAL_MONTHS).nullable(),
    isEnabled: z.boolean(),
  })
  .refine((item) => item.intervalDistance ?? item.intervalMonths, 'No interval is set');
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

/** The result of "Mark done". */
export const completionSchema = baseRecordSchema.extend({
  code: idSchema,
  odometer: odometerSchema.nullable(),
});
export type Completion = z.infer<typeof completionSchema>;

export const serviceRecordSchema = baseRecordSchema.extend({
  shop: nameSchema.nullable(),
  odometer: odometerSchema.nullable(),
  lineItems: z.array(lineItemSchema).max(MAX_LINE_ITEM_COUNT),
  /** Null when the cost is unknown. */
  totalCents: centsSchema.nullable(),
  photoId: idSchema.nullable(),
  source: z.enum(['manual', 'extracted']),
  /** The codes of the schedule items that this service completed. */
  scheduleCodes: z.array(idSchema).max(MAX_SCHEDULE_CODE_COUNT),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
