import { z } from 'zod';

import { MAX_RATE_CENTS_PER_MILE, MAX_TRIP_DISTANCE } from '@constants/limits';
import { distanceUnitSchema } from '@contracts/common';

import { baseRecordSchema, centsSchema, nameSchema, odometerNumberSchema } from './fields';

export const rateSchema = z.number().positive().max(MAX_RATE_CENTS_PER_MILE).multipleOf(0.1);

export const tripSchema = baseRecordSchema.extend({
  distance: z.number().positive().max(MAX_TRIP_DISTANCE),
  /** The unit of `distance`, `startOdometer` and `endOdometer`. */
  unit: distanceUnitSchema,
  startOdometer: odometerNumberSchema.nullable(),
  endOdometer: odometerNumberSchema.nullable(),
  purpose: nameSchema.nullable(),
  destination: nameSchema.nullable(),
  isBusiness: z.boolean(),
  isCommute: z.boolean(),
  parkingAndTollsCents: centsSchema.nullable(),
  rateCentsPerMile: rateSchema,
  /** True when the trip's year had no known rate at the time of saving. */
  isRateProvisional: z.boolean(),
  deductionCents: centsSchema,
  source: z.enum(['manual', 'gps']),
});
export type Trip = z.infer<typeof tripSchema>;
