import union from 'lodash/union';
import { z } from 'zod';

import { MAX_AMOUNT_CENTS } from '@contracts/common';
import {
  type LineItem,
  MAX_LINE_ITEM_COUNT,
  type ServiceCategory,
  serviceCategorySchema,
} from '@contracts/extractReceipt';
import type { CalendarDate } from '@lib/domain/calendarDate';
import { suggestCategory, suggestScheduleCodes } from '@lib/domain/lineItemSuggestions';
import type { ScheduleItem, ServiceRecord } from '@lib/domain/records/maintenance';
import { sumLineItemCents } from '@lib/domain/spending';
import { formatCents } from '@lib/format/formatNumber';
import { parseAmountCents } from '@lib/format/parseNumber';

import {
  allowBlank,
  amountField,
  createDateField,
  createTextField,
  odometerField,
  signedAmountField,
} from './fieldSchemas';

export const LINE_ITEM_LIMIT_MESSAGE = `A record can have up to ${MAX_LINE_ITEM_COUNT} line items.`;

export interface LineItemValues {
  description: string;
  /** Null until the user chooses; the description then decides. */
  category: ServiceCategory | null;
  amountCents: string;
}

const formPhotoSchema = z.union([z.object({ id: z.string() }), z.object({ uri: z.string() })]);
/** A stored photo, or a temporary file that is stored only when the record is saved. */
export type FormPhoto = z.infer<typeof formPhotoSchema>;

export interface ServiceFormValues {
  shop: string;
  date: string;
  odometer: string;
  lineItems: LineItemValues[];
  totalCents: string;
  photo: FormPhoto | null;
  /** The user's answer for a schedule code. A code without one follows the line items. */
  scheduleChoices: Record<string, boolean>;
}

export function getLineItemCategory({
  category,
  description,
}: Omit<LineItemValues, 'amountCents'>): ServiceCategory {
  return category ?? suggestCategory(description);
}

export function listSelectedCodes(
  values: Pick<ServiceFormValues, 'scheduleChoices'> & { lineItems: { description: string }[] },
  scheduleItems: readonly ScheduleItem[],
): string[] {
  const suggestedCodes = suggestScheduleCodes(values.lineItems, scheduleItems);
  const codes = union(Object.keys(values.scheduleChoices), suggestedCodes);
  return codes.filter((code) => values.scheduleChoices[code] !== false);
}

/** Reads the amounts while the user types. One that is not valid yet counts as unknown. */
export function readDraftCost(
  values: ServiceFormValues,
): Pick<ServiceRecord, 'lineItems' | 'totalCents'> {
  const lineItems = values.lineItems.map((item) => ({
    description: item.description,
    category: item.category ?? 'other',
    amountCents: parseAmountCents(item.amountCents),
  }));
  const isTotalBlank = values.totalCents.trim() === '';
  const totalCents = isTotalBlank
    ? sumLineItemCents(lineItems)
    : parseAmountCents(values.totalCents);
  return { lineItems, totalCents };
}

const lineItemField = z
  .object({
    description: z.string().trim().pipe(createTextField()),
    category: serviceCategorySchema.nullable(),
    amountCents: allowBlank(signedAmountField),
  })
  .refine(({ description, amountCents }) => description !== '' || amountCents === null, {
    path: ['description'],
    error: 'Describe this item.',
  })
  .transform((item): LineItem => ({ ...item, category: getLineItemCategory(item) }));

const lineItemsField = z
  .array(lineItemField)
  .max(MAX_LINE_ITEM_COUNT, LINE_ITEM_LIMIT_MESSAGE)
  .transform((items) => items.filter((item) => item.description !== ''));

/** People who name one job often type its price only as the total. */
function priceLoneItem(lineItems: LineItem[], totalCents: number | null): LineItem[] {
  if (lineItems.length !== 1) return lineItems;
  return lineItems.map((item) => ({ ...item, amountCents: item.amountCents ?? totalCents }));
}

/** Blank rows are dropped, and a blank total is the sum of the line items. */
export function createServiceFormSchema(
  today: CalendarDate,
  scheduleItems: readonly ScheduleItem[],
) {
  return z
    .object({
      shop: allowBlank(createTextField()),
      date: createDateField(today),
      odometer: allowBlank(odometerField),
      lineItems: lineItemsField,
      totalCents: allowBlank(amountField),
      photo: formPhotoSchema.nullable(),
      scheduleChoices: z.record(z.string(), z.boolean()),
    })
    .transform(({ scheduleChoices, ...fields }) => ({
      ...fields,
      lineItems: priceLoneItem(fields.lineItems, fields.totalCents),
      totalCents: fields.totalCents ?? sumLineItemCents(fields.lineItems),
      scheduleCodes: listSelectedCodes({ ...fields, scheduleChoices }, scheduleItems),
    }))
    .refine(({ totalCents }) => totalCents === null || totalCents >= 0, {
      path: ['totalCents'],
      error: 'The items add up to less than $0. Enter what you paid.',
    })
    .refine(({ totalCents }) => totalCents === null || totalCents <= MAX_AMOUNT_CENTS, {
      path: ['totalCents'],
      error: `The items add up to more than the limit of ${formatCents(MAX_AMOUNT_CENTS)}.`,
    })
    .refine(
      ({ shop, totalCents, photo, lineItems, scheduleCodes }) =>
        (shop ?? totalCents ?? photo) !== null || lineItems.length + scheduleCodes.length > 0,
      { path: ['totalCents'], error: 'Add a line item or a total.' },
    );
}

export type ServiceFormOutput = z.output<ReturnType<typeof createServiceFormSchema>>;
