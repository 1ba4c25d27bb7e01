import { z } from 'zod';

import {
  COLLECTION_NAMES,
  type CollectionName,
  RECORD_SCHEMAS,
  type RecordOf,
} from '@lib/domain/records/collections';
import {
  DEFAULT_DOCUMENTS,
  DOCUMENT_NAMES,
  DOCUMENT_SCHEMAS,
  type DocumentName,
  type Documents,
} from '@lib/domain/records/documents';
import { type Vehicle, vehicleSchema } from '@lib/domain/records/vehicle';
import type { KeyValueStore } from '@lib/services/KeyValueStore';

import { AtomicStore } from './AtomicStore';
import { type Change, isVehicleRemoved } from './Change';
import { type PageDraft, PageTable } from './PageTable';
import { parseStoredJson } from './parseStoredJson';
import {
  getDocumentValueName,
  getOwnerVehicleId,
  getVehicleValueName,
  isVehicleValueName,
  listDocumentIndexes,
  type PageAddress,
  parsePageName,
} from './valueNames';

/** Validates before writing, so that the app never stores what it could not load. */
function serialize<Value>(value: Value, schema: z.ZodType<Value>): string {
  return JSON.stringify(schema.parse(value));
}

/** Reads and writes validated documents, vehicles and records. Callers must serialize calls. */
export class Database {
  private readonly store: AtomicStore;
  private readonly pageTables = new Map<CollectionName, PageTable>();
  private readonly unreadableNames = new Set<string>();
  private unloadedPages: PageAddress[] = [];

  constructor(keyValueStore: KeyValueStore) {
    this.store = new AtomicStore(keyValueStore);
  }

  /** Starts with nothing loaded. Rejects with `NewerFormatError` on data from a newer version. */
  async open(): Promise<void> {
    await this.store.open();
    this.pageTables.clear();
    this.unreadableNames.clear();
    this.unloadedPages = this.store.listNames().flatMap((name) => parsePageName(name) ?? []);
  }

  isEmpty(): boolean {
    return this.store.listNames().length === 0;
  }

  listUnloadedPages(): readonly PageAddress[] {
    return this.unloadedPages;
  }

  listUnreadableNames(): string[] {
    return [...this.unreadableNames];
  }

  readRawValues(names: readonly string[]): Promise<(string | null)[]> {
    return this.store.read(names);
  }

  async loadDocument<Name extends DocumentName>(document: Name): Promise<Documents[Name]> {
    const indexes = listDocumentIndexes(this.store.listNames(), document);
    const names = indexes.map((index) => getDocumentValueName(document, index));
    const values = await this.loadValues(names, DOCUMENT_SCHEMAS[document]);
    return [...values.values()].at(-1) ?? DEFAULT_DOCUMENTS[document];
  }

  async loadVehicles(): Promise<Vehicle[]> {
    const names = this.store.listNames().filter(isVehicleValueName);
    return [...(await this.loadValues(names, vehicleSchema)).values()];
  }

  /** Returns the records of the pages that `isSelected` accepts and that were not yet loaded. */
  async loadRecords<Name extends CollectionName>(
    collection: Name,
    isSelected: (page: PageAddress) => boolean,
  ): Promise<RecordOf<Name>[]> {
    const isRequested = (page: PageAddress) => page.collection === collection && isSelected(page);
    const names = this.unloadedPages.filter(isRequested).map(({ name }) => name);
    const pagesByName = await this.loadValues(names, z.array(RECORD_SCHEMAS[collection]));

    this.getPageTable(collection).setPages(pagesByName);
    this.unloadedPages = this.unloadedPages.filter((page) => !isRequested(page));
    return [...pagesByName.values()].flat();
  }

  async write(change: Change): Promise<void> {
    const removedNames = this.listRemovedNames(change);
    const drafts = COLLECTION_NAMES.map((collection) => ({
      collection,
      pages: this.draftPages(collection, change, removedNames),
    }));

    const writes = new Map<string, string | null>(removedNames.map((name) => [name, null]));
    for (const [name, page] of drafts.flatMap(({ pages }) => [...pages])) {
      writes.set(name, page.length > 0 ? JSON.stringify(page) : null);
    }
    for (const vehicle of change.savedVehicles ?? []) {
      writes.set(getVehicleValueName(vehicle.id), serialize(vehicle, vehicleSchema));
    }
    for (const document of DOCUMENT_NAMES) {
      const value = change.documents?.[document];
      if (value) writes.set(...this.draftDocument(document, value));
    }
    await this.store.write(writes);

    for (const { collection, pages } of drafts) this.getPageTable(collection).setPages(pages);
    if (removedNames.length > 0) this.forgetValues(removedNames);
  }

  /** Deletes the unreadable values for good. Only the user's explicit choice calls this. */
  async discardUnreadableValues(): Promise<void> {
    const names = this.listUnreadableNames();
    // Records cannot be shown without their vehicle.
    const vehicleIds = names.filter(isVehicleValueName).map(getOwnerVehicleId);
    const orphanedPages = this.unloadedPages.filter((page) => vehicleIds.includes(page.vehicleId));
    const removedNames = [...names, ...orphanedPages.map(({ name }) => name)];
    await this.store.write(new Map(removedNames.map((name) => [name, null])));
    this.forgetValues(removedNames);
  }

  private async loadValues<Value>(names: string[], schema: z.ZodType<Value>) {
    const texts = await this.store.read(names);
    const valuesByName = new Map<string, Value>();
    names.forEach((name, index) => {
      const value = parseStoredJson(texts[index], schema);
      if (value === null) this.unreadableNames.add(name);
      else valuesByName.set(name, value);
    });
    return valuesByName;
  }

  private listRemovedNames(change: Change): string[] {
    if (!change.removesAllVehicles && !change.removedVehicleId) return [];
    return this.store.listNames().filter((name) => {
      const vehicleId = getOwnerVehicleId(name);
      return vehicleId !== null && isVehicleRemoved(change, vehicleId);
    });
  }

  private forgetValues(names: string[]): void {
    const nameSet = new Set(names);
    this.unloadedPages = this.unloadedPages.filter(({ name }) => !nameSet.has(name));
    for (const name of names) this.unreadableNames.delete(name);
  }

  private getPageTable(collection: CollectionName): PageTable {
    const table =
      this.pageTables.get(collection) ?? new PageTable(collection, (name) => this.store.has(name));
    this.pageTables.set(collection, table);
    return table;
  }

  private draftPages(
    collection: CollectionName,
    change: Change,
    removedNames: string[],
  ): PageDraft {
    const schema = RECORD_SCHEMAS[collection];
    return this.getPageTable(collection).draftPages({
      clearedNames: removedNames.filter((name) => parsePageName(name)?.collection === collection),
      removed: change.removedRecords?.[collection] ?? [],
      saved: (change.savedRecords?.[collection] ?? []).map((record) => schema.parse(record)),
    });
  }

  /** A document moves to the next index when its latest value is unreadable, which stays intact. */
  private draftDocument<Name extends DocumentName>(
    document: Name,
    value: Documents[Name],
  ): [name: string, text: string] {
    const latestIndex = listDocumentIndexes(this.store.listNames(), document).at(-1) ?? 0;
    const isLatestUnreadable = this.unreadableNames.has(
      getDocumentValueName(document, latestIndex),
    );
    const name = getDocumentValueName(document, latestIndex + (isLatestUnreadable ? 1 : 0));
    return [name, serialize(value, DOCUMENT_SCHEMAS[document])];
  }
}
