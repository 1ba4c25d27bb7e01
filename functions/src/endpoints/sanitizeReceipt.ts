import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@contracts/common';
import {
  type ExtractReceiptResponse,
  extractReceiptResponseSchema,
  type LineItem,
  lineItemSchema,
  MAX_LINE_ITEM_COUNT,
} from '@contracts/extractReceipt';

import { FunctionError } from '../FunctionError';
import { parseOrThrow } from '../parseOrThrow';

/** UTC+14, the first time zone to reach each date. The server does not know the user's zone. */
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

const receiptFields = extractReceiptResponseSchema.shape;
const lineItemFields = lineItemSchema.shape;

const nameSchema = z.string().transform((text) => text.trim().slice(0, MAX_NAME_LENGTH));
const centsSchema = z.number().transform((dollars) => Math.round(dollars * 100));

const lineItemAnswerSchema = z
  .object({
    description: nameSchema.pipe(lineItemFields.description).catch('Unreadable item'),
    category: lineItemFields.category.catch('other'),
    amount: centsSchema.nullable().pipe(lineItemFields.amountCents).catch(null),
  })
  .transform(({ amount, ...fields }): LineItem => ({ ...fields, amountCents: amount }));

const receiptAnswerSchema = z.object({
  shop: nameSchema.nullable().pipe(receiptFields.shop).catch(null),
  date: receiptFields.date.catch(null),
  odometer: z.number().transform(Math.floor).nullable().pipe(receiptFields.odometer).catch(null),
  lineItems: z.array(lineItemAnswerSchema.nullable().catch(null)).catch([]),
  total: centsSchema.nullable().pipe(receiptFields.totalCents).catch(null),
});

/** Combines the lines past the limit into one, so that the items still add up to the total. */
function limitLineItems(lineItems: LineItem[]): LineItem[] {
  if (lineItems.length <= MAX_LINE_ITEM_COUNT) return lineItems;

  const excessItems = lineItems.slice(MAX_LINE_ITEM_COUNT - 1);
  const excessCents = excessItems.reduce((sum, item) => sum + (item.amountCents ?? 0), 0);
  const combinedItem: LineItem = {
    description: `${excessItems.length} more items (a record holds ${MAX_LINE_ITEM_COUNT} lines)`,
    category: 'other',
    amountCents: lineItemFields.amountCents.catch(null).parse(excessCents),
  };
  return [...lineItems.slice(0, MAX_LINE_ITEM_COUNT - 1), combinedItem];
}

/** The user confirms every field, so an invalid one becomes null and the others are kept. */
export function sanitizeReceipt(answer: unknown, nowMs: number): ExtractReceiptResponse {
  const fields = parseOrThrow(receiptAnswerSchema, answer, 'invalidAnswer');
  const latestDate = new Date(nowMs + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
  const receipt = {
    shop: fields.shop,
    date: fields.date !== null && fields.date <= latestDate ? fields.date : null,
    odometer: fields.odometer,
    lineItems: limitLineItems(fields.lineItems.filter((item) => item !== null)),
    totalCents: fields.total,
  };

  // An empty success would use up one of the month's free scans.
  const { lineItems, ...values } = receipt;
  if (lineItems.length === 0 && Object.values(values).every((value) => value === null)) {
    throw new FunctionError('unusablePhoto', 'No field of the receipt is readable.');
  }
  return receipt;
}
