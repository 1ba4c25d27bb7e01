import { z } from 'zod';

import {
  distanceUnitSchema,
  jpegBase64Schema,
  MAX_NAME_LENGTH,
  MAX_ODOMETER,
  vehicleDescriptionSchema,
} from './common';

export const MAX_NOTE_LENGTH = 120;
const MAX_PARAGRAPH_LENGTH = 2_000;

export const severitySchema = z.enum(['urgent', 'soon', 'informational']);
export type Severity = z.infer<typeof severitySchema>;

/** A fixed list, so that the themes of a year can be counted. */
export const THEME_TAGS = [
  'engine',
  'oil',
  'cooling',
  'transmission',
  'exhaust',
  'fuel',
  'brakes',
  'tires',
  'steering',
  'battery12v',
  'highVoltage',
  'charging',
  'hydrogen',
  'electrical',
  'lights',
  'climate',
  'safety',
  'leak',
  'body',
  'software',
  'other',
] as const;
export const themeTagSchema = z.enum(THEME_TAGS);
export type ThemeTag = z.infer<typeof themeTagSchema>;

export const diagnoseRequestSchema = z.strictObject({
  consent: z.literal(true),
  photo: jpegBase64Schema,
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  ...vehicleDescriptionSchema.shape,
  odometer: z.int().min(0).max(MAX_ODOMETER),
  unit: distanceUnitSchema,
});
export type DiagnoseRequest = z.infer<typeof diagnoseRequestSchema>;

export const diagnoseResponseSchema = z.object({
  severity: severitySchema,
  title: z.string().min(1).max(MAX_NAME_LENGTH),
  explanation: z.string().min(1).max(MAX_PARAGRAPH_LENGTH),
  mechanicText: z.string().min(1).max(MAX_PARAGRAPH_LENGTH),
  themeTags: z.array(themeTagSchema).max(THEME_TAGS.length),
});
export type DiagnoseResponse = z.infer<typeof diagnoseResponseSchema>;
