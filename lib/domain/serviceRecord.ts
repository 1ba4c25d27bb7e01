import maxBy from 'lodash/maxBy';

import type { LineItem, ServiceCategory } from '@contracts/extractReceipt';

import type { ServiceRecord } from './records/maintenance';
import { sumLineItemCents } from './spending';

export interface TotalMismatch {
  lineItemCents: number;
  totalCents: number;
  /** Positive when the total is more than the line items explain. */
  differenceCents: number;
}

export function findTotalMismatch({
  lineItems,
  totalCents,
}: Pick<ServiceRecord, 'lineItems' | 'totalCents'>): TotalMismatch | null {
  const lineItemCents = sumLineItemCents(lineItems);
  if (lineItemCents === null || totalCents === null || lineItemCents === totalCents) return null;
  return { lineItemCents, totalCents, differenceCents: totalCents - lineItemCents };
}

/** Returns the line item that makes the items add up to the total. */
export function createBalancingLineItem({ differenceCents }: TotalMismatch): LineItem {
  return {
    description: differenceCents > 0 ? 'Tax and fees' : 'Discount',
    category: 'other',
    amountCents: differenceCents,
  };
}

export type DateAndTotal = Pick<ServiceRecord, 'date' | 'totalCents'>;

function isSamePayment(first: DateAndTotal, second: DateAndTotal): boolean {
  return (
    first.totalCents !== null &&
    first.totalCents === second.totalCents &&
    first.date === second.date
  );
}

/** An edit that keeps its date and total adds no duplicate. */
export function findDuplicateRecord(
  records: readonly ServiceRecord[],
  candidate: DateAndTotal,
  editedRecord?: ServiceRecord,
): ServiceRecord | undefined {
  if (editedRecord && isSamePayment(editedRecord, candidate)) return undefined;
  return records.find((record) => isSamePayment(record, candidate));
}

/** Labor, tax and fees do not say what a visit was for. */
function describesWork({ category, description }: LineItem): boolean {
  return category !== 'other' && !/^(shop )?labou?r\b/i.test(description);
}

function findMainLineItem(lineItems: readonly LineItem[]): LineItem | undefined {
  const workItems = lineItems.filter(describesWork);
  return maxBy(workItems.length > 0 ? workItems : lineItems, (item) => item.amountCents ?? 0);
}

export function getMainCategory(record: ServiceRecord): ServiceCategory {
  return findMainLineItem(record.lineItems)?.category ?? 'other';
}

export type ScheduleTitles = ReadonlyMap<string, string>;

/** Codes of deleted schedule items have no title and are left out. */
export function listCompletedTitles(record: ServiceRecord, titles: ScheduleTitles): string[] {
  return record.scheduleCodes.flatMap((code) => titles.get(code) ?? []);
}

export function getServiceTitle(record: ServiceRecord, titles: ScheduleTitles): string {
  return (
    findMainLineItem(record.lineItems)?.description ??
    listCompletedTitles(record, titles)[0] ??
    'Service visit'
  );
}
