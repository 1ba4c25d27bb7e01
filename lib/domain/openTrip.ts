import { z } from 'zod';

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
