import deburr from 'lodash/deburr';

import { SERVICE_CATEGORY_LABELS } from '@constants/serviceCategories';
import type { Diagnosis } from '@lib/domain/records/aiResults';
import type { ServiceRecord } from '@lib/domain/records/maintenance';
import { listCompletedTitles, type ScheduleTitles } from '@lib/domain/serviceRecord';

import { formatMonthName } from './formatDate';

export type SearchIndex<Item> = readonly { item: Item; text: string }[];

/** Apostrophes, `$` and `,` are dropped, because people type names and amounts with or without. */
function normalizeText(text: string): string {
  return deburr(text.toLowerCase())
    .replace(/['’$,]/g, '')
    .replace(/[\s\-/()*"“”?!:;]+/g, ' ');
}

/** Normalizes each item's text once, so that a keystroke only compares strings. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  return items.map((item) => ({ item, text: ` ${normalizeText(getText(item))}` }));
}

/** Returns the items in which each word of `query` begins a word, in their original order. */
export function findMatches<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const prefixes = ` ${normalizeText(query)}`.match(/ \S+/g) ?? [];
  return index
    .filter(({ text }) => prefixes.every((prefix) => text.includes(prefix)))
    .map(({ item }) => item);
}

export function getServiceSearchText(record: ServiceRecord, titles: ScheduleTitles): string {
  return [
    record.shop,
    record.date,
    formatMonthName(record.date),
    record.totalCents === null ? null : (record.totalCents / 100).toFixed(2),
    ...record.lineItems.map(
      (item) => `${item.description} ${SERVICE_CATEGORY_LABELS[item.category]}`,
    ),
    ...listCompletedTitles(record, titles),
  ].join(' ');
}

export function getDiagnosisSearchText(diagnosis: Diagnosis): string {
  const { title, note, explanation, severity, date } = diagnosis;
  return [title, note, explanation, severity, date, formatMonthName(date)].join(' ');
}
