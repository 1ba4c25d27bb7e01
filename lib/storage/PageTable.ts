import groupBy from 'lodash/groupBy';

import type { CollectionName } from '@lib/domain/records/collections';
import type { BaseRecord } from '@lib/domain/records/fields';

import { getPartitionName } from './valueNames';

/** Chosen so that a page of the largest valid records stays under 512 KB. */
const RECORDS_PER_PAGE: Record<CollectionName, number> = {
  odometerReadings: 100,
  scheduleItems: 100,
  completions: 100,
  serviceRecords: 3,
  diagnoses: 15,
  trips: 100,
  chargingSessions: 100,
  rangeReadings: 100,
  softwareUpdates: 30,
  annualSummaries: 15,
};

type Page = readonly BaseRecord[];

/** The new content of pages, by name. An empty page is deleted. */
export type PageDraft = Map<string, Page>;

/** Knows the loaded pages of one collection, and which of them holds each record. */
export class PageTable {
  private readonly pagesByName = new Map<string, Page>();
  private readonly pageNamesByRecordId = new Map<string, string>();

  constructor(
    private readonly collection: CollectionName,
    private readonly isStored: (name: string) => boolean,
  ) {}

  setPages(pages: PageDraft): void {
    for (const [name, page] of pages) {
      if (page.length === 0) this.pagesByName.delete(name);
      else this.pagesByName.set(name, page);
      for (const { id } of page) this.pageNamesByRecordId.set(id, name);
    }
  }

  /** Returns the pages that an edit changes, without applying it. */
  draftPages(edit: { clearedNames: string[]; removed: Page; saved: Page }): PageDraft {
    const draft: PageDraft = new Map(edit.clearedNames.map((name) => [name, []]));
    this.draftRemoval(draft, [...edit.removed, ...edit.saved]);
    this.draftInsertion(draft, edit.saved);
    return draft;
  }

  private draftRemoval(draft: PageDraft, records: Page): void {
    const ids = new Set(records.map(({ id }) => id));
    const names = new Set(records.flatMap(({ id }) => this.pageNamesByRecordId.get(id) ?? []));
    for (const name of names) {
      const page = this.findPage(draft, name) ?? [];
      const remainingRecords = page.filter(({ id }) => !ids.has(id));
      if (remainingRecords.length < page.length) draft.set(name, remainingRecords);
    }
  }

  /** Fills the first pages that have room. Unloaded and unreadable pages are never touched. */
  private draftInsertion(draft: PageDraft, records: Page): void {
    const capacity = RECORDS_PER_PAGE[this.collection];
    const partitions = groupBy(records, (record) => getPartitionName(this.collection, record));
    for (const [partitionName, remainingRecords] of Object.entries(partitions)) {
      for (let index = 0; remainingRecords.length > 0; index++) {
        const name = `${partitionName}/${index}`;
        const page = this.findPage(draft, name);
        if (!page || page.length >= capacity) continue;
        draft.set(name, [...page, ...remainingRecords.splice(0, capacity - page.length)]);
      }
    }
  }

  /** Returns null for a page that is stored but not loaded. */
  private findPage(draft: PageDraft, name: string): Page | null {
    return draft.get(name) ?? this.pagesByName.get(name) ?? (this.isStored(name) ? null : []);
  }
}
