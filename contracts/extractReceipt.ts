import { z } from 'zod';

import { jpegBase64Schema, MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_ODOMETER } from './common';

export const MAX_LINE_ITEM_COUNT = 100;

export const SERVICE_CATEGORIES = [
  'oil',
  'tires',
  'brakes',
  'battery',
  'fluids',
  'filters',
  'inspection',
  'repair',
  'other',
] as const;
export const serviceCategorySchema = z.enum(SERVICE_CATEGORIES);
export type ServiceCategory = z.infer<typeof serviceCategorySchema>;

export const lineItemSchema = z.object({
  description: z.string().min(1).max(MAX_NAME_LENGTH),
  category: serviceCategorySchema,
  /** Negative for a coupon or discount. Null when the line has no price. */
  amountCents: z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS).nullable(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

export const extractReceiptRequestSchema = z.strictObject({
  consent: z.literal(true),
  photo: jpegBase64Schema,
});
export type ExtractReceiptRequest = z.infer<typeof extractReceiptRequestSchema>;

/** A field is null when it is absent from the receipt or unreadable. */
export const extractReceiptResponseSchema = z.object({
  shop: z.string().min(1).max(MAX_NAME_LENGTH).nullable(),
  date: z.iso.date().nullable(),
  odometer: z.int().min(0).max(MAX_ODOMETER).nullable(),
  lineItems: z.array(lineItemSchema).max(MAX_LINE_ITEM_COUNT),
  totalCents: z.int().min(0).max(MAX_AMOUNT_CENTS).nullable(),
});
export type ExtractReceiptResponse = z.infer<typeof extractReceiptResponseSchema>;
