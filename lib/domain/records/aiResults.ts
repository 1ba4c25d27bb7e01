import type { z } from 'zod';

import {
  annualSummaryRequestSchema,
  annualSummaryResponseSchema,
  annualTotalsSchema,
} from '@contracts/annualSummary';
import { diagnoseRequestSchema, diagnoseResponseSchema } from '@contracts/diagnose';

import { baseRecordSchema, distanceSchema, idSchema } from './fields';

export const diagnosisSchema = baseRecordSchema.extend({
  ...diagnoseResponseSchema.shape,
  note: diagnoseRequestSchema.shape.note,
  photoId: idSchema,
  odometerAtTime: distanceSchema,
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;

/** `date` is the day on which the narrative was last generated. */
export const annualSummarySchema = baseRecordSchema.extend({
  ...annualSummaryResponseSchema.shape,
  year: annualSummaryRequestSchema.shape.year,
  /** The figures that the narrative was written from. */
  totals: annualTotalsSchema,
});
export type AnnualSummary = z.infer<typeof annualSummarySchema>;
