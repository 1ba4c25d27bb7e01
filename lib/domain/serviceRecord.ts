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

/** `editedRecordId` keeps a record from being its own duplicate. */
export function findDuplicateRecord(
  records: readonly ServiceRecord[],
  { date, totalCents }: Pick<ServiceRecord, 'date' | 'totalCents'>,
  editedRecordId?: string,
): ServiceRecord | undefined {
  if (totalCents === null) return undefined;
  return records.find(
    (record) =>
      record.date === date && record.totalCents === totalCents && record.id !== editedRecordId,
  );
}

/** Tax and fees are in `other`, so an item of any other category describes the visit better. */
function findMainLineItem(lineItems: readonly LineItem[]): LineItem | undefined {
  const categorizedItems = lineItems.filter((lineItem) => lineItem.category !== 'other');
  const candidates = categorizedItems.length > 0 ? categorizedItems : lineItems;
  return maxBy(candidates, (lineItem) => lineItem.amountCents ?? 0);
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
