import { z } from 'zod';

import { distanceUnitSchema, vehicleDescriptionSchema } from '@contracts/common';

import { idSchema, nameSchema, timestampSchema } from './fields';

export const vehicleSchema = z.object({
  id: idSchema,
  ...vehicleDescriptionSchema.shape,
  nickname: nameSchema.nullable(),
  /** The display unit. Stored distances keep the unit that they were entered in. */
  unit: distanceUnitSchema,
  createdAt: timestampSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;
