// The initial values of the service form, one function for each way of opening it.
import type { DistanceUnit } from '@contracts/common';
import type { ExtractReceiptResponse, LineItem } from '@contracts/extractReceipt';
import type { CalendarDate } from '@lib/domain/calendarDate';
import { suggestScheduleCodes } from '@lib/domain/lineItemSuggestions';
import type { Completion, ScheduleItem, ServiceRecord } from '@lib/domain/records/maintenance';
import {
  formatAmountInput,
  formatDistanceInput,
  formatWholeNumberInput,
} from '@lib/format/formatNumber';

import { createDateField } from './fieldSchemas';
import type { LineItemValues, ServiceFormValues } from './serviceForm';

export const EMPTY_LINE_ITEM: LineItemValues = { description: '', category: null, amountCents: '' };

export function toLineItemValues(lineItem: LineItem): LineItemValues {
  return { ...lineItem, amountCents: formatAmountInput(lineItem.amountCents) };
}

function toLineItemRows(lineItems: readonly LineItem[]): LineItemValues[] {
  return lineItems.length > 0 ? lineItems.map(toLineItemValues) : [EMPTY_LINE_ITEM];
}

export function createEmptyServiceValues(date: CalendarDate): ServiceFormValues {
  return {
    shop: '',
    date,
    odometer: '',
    lineItems: [EMPTY_LINE_ITEM],
    totalCents: '',
    photo: null,
    scheduleChoices: {},
  };
}

export function toServiceFormValues(
  record: ServiceRecord,
  unit: DistanceUnit,
  scheduleItems: readonly ScheduleItem[],
): ServiceFormValues {
  // A suggestion that the record does not list was declined before, and stays declined.
  const suggestedCodes = suggestScheduleCodes(record.lineItems, scheduleItems);
  const answeredCodes = [...record.scheduleCodes, ...suggestedCodes];
  return {
    shop: record.shop ?? '',
    date: record.date,
    odometer: formatDistanceInput(record.odometer, unit),
    lineItems: toLineItemRows(record.lineItems),
    totalCents: formatAmountInput(record.totalCents),
    photo: record.photoId === null ? null : { id: record.photoId },
    scheduleChoices: Object.fromEntries(
      answeredCodes.map((code) => [code, record.scheduleCodes.includes(code)]),
    ),
  };
}

export function createCompletionValues(
  completion: Completion,
  unit: DistanceUnit,
  scheduleItems: readonly ScheduleItem[],
): ServiceFormValues {
  const title = scheduleItems.find(({ code }) => code === completion.code)?.title ?? '';
  return {
    ...createEmptyServiceValues(completion.date),
    odometer: formatDistanceInput(completion.odometer, unit),
    lineItems: [{ ...EMPTY_LINE_ITEM, description: title }],
    scheduleChoices: { [completion.code]: true },
  };
}

/** `extraction` is null after a failure. A date that is unknown or invalid stays empty. */
export function createReceiptValues(
  photoUri: string,
  extraction: ExtractReceiptResponse | null,
  today: CalendarDate,
): ServiceFormValues {
  const emptyValues = { ...createEmptyServiceValues(''), photo: { uri: photoUri } };
  if (!extraction) return emptyValues;
  return {
    ...emptyValues,
    shop: extraction.shop ?? '',
    date: createDateField(today).safeParse(extraction.date).data ?? '',
    odometer: formatWholeNumberInput(extraction.odometer),
    lineItems: toLineItemRows(extraction.lineItems),
    totalCents: formatAmountInput(extraction.totalCents),
  };
}
