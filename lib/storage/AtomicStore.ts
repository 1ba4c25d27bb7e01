import chunk from 'lodash/chunk';

import type { KeyValueStore } from '@lib/services/KeyValueStore';

import { formatKey, parseKey, PENDING_MARKER_NAME, type RevisionKey } from './revisionKeys';

/** Bounds the size of one native call during a restore. */
const WRITE_BATCH_SIZE = 100;

/**
 * Named text values whose changes apply whole or not at all, on a store that has no transactions.
 *
 * No value is overwritten: a change writes new keys under the next revision, and the highest
 * revision of a name is its value. A change of several values first writes a pending marker, which
 * hides its revision; removing the marker commits it. Callers must serialize their calls.
 */
export class AtomicStore {
  private readonly keysByName = new Map<string, string>();
  private lastRevision = 0;
  /** Superseded and uncommitted keys. */
  private obsoleteKeys: string[] = [];
  /** Tombstones and pending markers. They hide obsolete keys, so they are removed after them. */
  private maskingKeys: string[] = [];

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Finds the current revision of each name, and clears what an interrupted change left. */
  async open(): Promise<void> {
    const keys = (await this.keyValueStore.getAllKeys()).map(parseKey);
    this.keysByName.clear();
    this.obsoleteKeys = [];
    this.maskingKeys = [];
    this.indexKeys(keys.filter((key) => key !== null));
    await this.removeObsoleteKeys();
  }

  listNames(): string[] {
    return [...this.keysByName.keys()];
  }

  has(name: string): boolean {
    return this.keysByName.has(name);
  }

  /** Returns the values in the order of `names`, with null for each one that cannot be read. */
  async read(names: readonly string[]): Promise<(string | null)[]> {
    if (names.length === 0) return [];
    const keys = names.map((name) => this.keysByName.get(name) ?? '');
    try {
      const valuesByKey = new Map(await this.keyValueStore.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? null);
    } catch {
      if (names.length === 1) return [null];
      // One bad row fails its whole batch on Android; bisecting isolates it.
      const halves = chunk(names, Math.ceil(names.length / 2));
      return (await Promise.all(halves.map((half) => this.read(half)))).flat();
    }
  }

  /** Applies all of `valuesByName`, where null deletes, or rejects and applies none. */
  async write(valuesByName: ReadonlyMap<string, string | null>): Promise<void> {
    const revision = ++this.lastRevision;
    const writes = [...valuesByName].map(([name, value]) => ({
      name,
      value,
      key: formatKey(name, revision, value === null),
    }));
    const markerKey = writes.length > 1 ? formatKey(PENDING_MARKER_NAME, revision) : null;

    try {
      if (markerKey) await this.keyValueStore.multiSet([[markerKey, '']]);
      for (const batch of chunk(writes, WRITE_BATCH_SIZE)) {
        await this.keyValueStore.multiSet(batch.map(({ key, value }) => [key, value ?? '']));
      }
      if (markerKey) await this.keyValueStore.multiRemove([markerKey]);
      for (const { name, key, value } of writes) this.replaceKey(name, key, value === null);
    } catch (error) {
      for (const { key } of writes) this.obsoleteKeys.push(key);
      if (markerKey) this.maskingKeys.push(markerKey);
      throw error;
    } finally {
      await this.removeObsoleteKeys();
    }
  }

  private indexKeys(keys: RevisionKey[]): void {
    const markers = keys.filter(({ name }) => name === PENDING_MARKER_NAME);
    const pendingRevisions = new Set(markers.map(({ revision }) => revision));
    const latestKeys = new Map<string, RevisionKey>();

    for (const key of keys) {
      this.lastRevision = Math.max(this.lastRevision, key.revision);
      const latestRevision = latestKeys.get(key.name)?.revision ?? 0;
      if (!pendingRevisions.has(key.revision) && key.revision > latestRevision) {
        latestKeys.set(key.name, key);
      }
    }
    for (const key of keys) {
      if (key.name === PENDING_MARKER_NAME) this.maskingKeys.push(key.key);
      else if (latestKeys.get(key.name) !== key) this.obsoleteKeys.push(key.key);
      else this.replaceKey(key.name, key.key, key.isTombstone);
    }
  }

  private replaceKey(name: string, key: string, isTombstone: boolean): void {
    const previousKey = this.keysByName.get(name);
    if (previousKey) this.obsoleteKeys.push(previousKey);
    if (isTombstone) {
      this.keysByName.delete(name);
      this.maskingKeys.push(key);
    } else {
      this.keysByName.set(name, key);
    }
  }

  private async removeObsoleteKeys(): Promise<void> {
    try {
      if (this.obsoleteKeys.length > 0) await this.keyValueStore.multiRemove(this.obsoleteKeys);
      this.obsoleteKeys = [];
      if (this.maskingKeys.length > 0) await this.keyValueStore.multiRemove(this.maskingKeys);
      this.maskingKeys = [];
    } catch {
      // The keys are hidden from readers. The next write or launch removes them.
    }
  }
}
