import round from 'lodash/round';
import { z } from 'zod';

import type { DistanceUnit } from '@contracts/common';

import { convertDistance } from './distance';
import { calendarDateSchema, idSchema } from './records/fields';

const measurementSchema = z.object({
  distanceMeters: z.number().min(0),
  bridgedMeters: z.number().min(0),
  endedAtMs: z.number(),
  /** True when the system, not the user, ended the recording. */
  wasInterrupted: z.boolean(),
});
export type Measurement = z.infer<typeof measurementSchema>;

/** A drive that is being recorded, or that awaits review. */
export const openTripSchema = z.object({
  /** The id of the trip once saved. Allocating it up front makes a repeated save harmless. */
  tripId: idSchema,
  vehicleId: idSchema,
  date: calendarDateSchema,
  startedAtMs: z.number(),
  /** Null while recording. */
  measurement: measurementSchema.nullable(),
});
export type OpenTrip = z.infer<typeof openTripSchema>;

const METERS_PER_KILOMETER = 1000;
const SIGNAL_TIMEOUT_MS = 15_000;
export const MIN_TRACKED_MILES = 0.1;

export function convertMeters(meters: number, unit: DistanceUnit): number {
  return convertDistance({ value: meters / METERS_PER_KILOMETER, unit: 'km' }, unit);
}

/** GPS supports no more than tenths of a unit. */
export function toTrackedDistance(meters: number, unit: DistanceUnit): number {
  return round(convertMeters(meters, unit), 1);
}

export type SignalStatus = 'searching' | 'good' | 'lost';

export function getSignalStatus(lastFixTimestampMs: number | null, nowMs: number): SignalStatus {
  if (lastFixTimestampMs === null) return 'searching';
  return nowMs - lastFixTimestampMs <= SIGNAL_TIMEOUT_MS ? 'good' : 'lost';
}
