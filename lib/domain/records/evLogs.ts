import { z } from 'zod';

import {
  MAX_CHARGING_KWH,
  MAX_ESTIMATED_RANGE,
  MAX_SOFTWARE_NOTES_LENGTH,
} from '@constants/limits';
import { distanceUnitSchema } from '@contracts/common';

import { baseRecordSchema, centsSchema, nameSchema } from './fields';

const percentSchema = z.int().min(0).max(100);

export const CHARGING_LOCATION_TYPES = ['home', 'work', 'public', 'fast'] as const;
export type ChargingLocationType = (typeof CHARGING_LOCATION_TYPES)[number];

export const chargingSessionSchema = baseRecordSchema.extend({
  kwh: z.number().positive().max(MAX_CHARGING_KWH),
  startPercent: percentSchema.nullable(),
  endPercent: percentSchema.nullable(),
  locationType: z.enum(CHARGING_LOCATION_TYPES),
  /** Null when the cost is unknown; zero when charging was free. */
  costCents: centsSchema.nullable(),
});
export type ChargingSession = z.infer<typeof chargingSessionSchema>;

export const rangeReadingSchema = baseRecordSchema.extend({
  batteryPercent: percentSchema.min(1),
  estimatedRange: z.number().positive().max(MAX_ESTIMATED_RANGE),
  unit: distanceUnitSchema,
});
export type RangeReading = z.infer<typeof rangeReadingSchema>;

export const softwareUpdateSchema = baseRecordSchema.extend({
  version: nameSchema,
  notes: z.string().min(1).max(MAX_SOFTWARE_NOTES_LENGTH).nullable(),
});
export type SoftwareUpdate = z.infer<typeof softwareUpdateSchema>;
