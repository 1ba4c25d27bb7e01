import { z } from 'zod';

import {
  distanceUnitSchema,
  MAX_AMOUNT_CENTS,
  MAX_NAME_LENGTH,
  MAX_ODOMETER,
} from '@contracts/common';

/** Ids become storage keys and file names, so their alphabet is restricted. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const calendarDateSchema = z.iso.date();
/** UTC with milliseconds, so that timestamps sort as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const odometerNumberSchema = z.int().min(0).max(MAX_ODOMETER);

export const distanceSchema = z.object({ value: odometerNumberSchema, unit: distanceUnitSchema });

export const odometerSchema = distanceSchema.extend({
  /** Set when the user confirmed that this value supersedes higher ones entered before. */
  correctedAt: timestampSchema.optional(),
});
export type Odometer = z.infer<typeof odometerSchema>;

export const baseRecordSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  /** The local calendar date that the record is about. */
  date: calendarDateSchema,
  /** When the record was first entered. */
  createdAt: timestampSchema,
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;

/** Orders records by date, and those of one date by entry time. */
export function compareNewestFirst(first: BaseRecord, second: BaseRecord): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}
