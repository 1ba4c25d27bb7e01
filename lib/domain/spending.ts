import { type LineItem, SERVICE_CATEGORIES, type ServiceCategory } from '@contracts/extractReceipt';

import type { ServiceRecord } from './records/maintenance';

export interface CategorySpending {
  category: ServiceCategory;
  /** Negative where coupons outweigh the charges. */
  amountCents: number;
}

type ServiceCost = Pick<ServiceRecord, 'lineItems' | 'totalCents'>;

/** Returns null when no amount is known, because an unknown cost is not zero. */
export function sumKnownCents(amounts: readonly (number | null)[]): number | null {
  let sumCents: number | null = null;
  for (const amountCents of amounts) {
    if (amountCents !== null) sumCents = (sumCents ?? 0) + amountCents;
  }
  return sumCents;
}

export function sumLineItemCents(lineItems: readonly LineItem[]): number | null {
  return sumKnownCents(lineItems.map((lineItem) => lineItem.amountCents));
}

export function sumTotalCents(records: readonly ServiceCost[]): number {
  return sumKnownCents(records.map((record) => record.totalCents)) ?? 0;
}

/**
 * Splits the records' totals by category, largest first. The total is what was paid, so whatever
 * the line items leave unexplained counts as `other`.
 */
export function calculateSpendingByCategory(records: readonly ServiceCost[]): CategorySpending[] {
  const centsByCategory = new Map<ServiceCategory, number>();
  function addCents(category: ServiceCategory, amountCents: number) {
    centsByCategory.set(category, (centsByCategory.get(category) ?? 0) + amountCents);
  }

  for (const { lineItems, totalCents } of records) {
    if (totalCents === null) continue;
    for (const { category, amountCents } of lineItems) addCents(category, amountCents ?? 0);
    addCents('other', totalCents - (sumLineItemCents(lineItems) ?? 0));
  }

  return SERVICE_CATEGORIES.map((category) => ({
    category,
    amountCents: centsByCategory.get(category) ?? 0,
  }))
    .filter(({ amountCents }) => amountCents !== 0)
    .sort((first, second) => second.amountCents - first.amountCents);
}
