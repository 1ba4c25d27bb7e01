import { z } from 'zod';

import { MIN_MODEL_YEAR, vehicleDescriptionSchema } from './common';
import { themeTagSchema } from './diagnose';
import { serviceCategorySchema } from './extractReceipt';

const MAX_NARRATIVE_LENGTH = 4_000;

export const annualTotalsSchema = z.strictObject({
  /** Miles recorded in the year, possibly for only part of it. Null when no readings cover it. */
  totalMiles: z.int().min(0).nullable(),
  spendCentsByCategory: z.partialRecord(serviceCategorySchema, z.int()),
  diagnosisCountByTheme: z.partialRecord(themeTagSchema, z.int().min(0)),
  serviceCount: z.int().min(0),
});
export type AnnualTotals = z.infer<typeof annualTotalsSchema>;

export const annualSummaryRequestSchema = z.strictObject({
  consent: z.literal(true),
  year: z.int().min(MIN_MODEL_YEAR).max(9999),
  vehicle: vehicleDescriptionSchema,
  ...annualTotalsSchema.shape,
});
export type AnnualSummaryRequest = z.infer<typeof annualSummaryRequestSchema>;

export const annualSummaryResponseSchema = z.object({
  narrative: z.string().min(1).max(MAX_NARRATIVE_LENGTH),
});
export type AnnualSummaryResponse = z.infer<typeof annualSummaryResponseSchema>;
