import { strToU8 } from 'fflate';

import type { KeyValueStore } from '@lib/services/KeyValueStore';

/** Android's CursorWindow. A larger value can be written but not read. */
export const MAX_ROW_BYTES = 2 * 1024 * 1024;

type KeyPredicate = (key: string) => boolean;

export interface FakeKeyValueStore extends KeyValueStore {
  /** Direct access, which bypasses every limit and failure. */
  readonly values: Map<string, string>;
  /** A write that would exceed this total fails. Android's default is 6 MB. */
  maxTotalBytes: number;
  /** A matching key rejects the whole `multiGet` that asks for it. */
  shouldFailRead: KeyPredicate;
  /** A matching key is not set or removed. As on iOS, the rest of its batch still is. */
  shouldFailWrite: KeyPredicate;
  /** The number of keys set or removed so far. */
  readonly writeCount: number;
  /** Simulates a killed process: after `count` more keys, no write takes effect. */
  killAfterWrites(count: number): void;
  /** Ends every simulated failure and keeps the values. */
  clearFailures(): void;
  getLargestValueBytes(): number;
}

const countBytes = (text: string) => strToU8(text).length;

/** An in-memory AsyncStorage with the limits and failure modes of both platforms. */
export function createFakeKeyValueStore(
  initialEntries: Iterable<readonly [string, string]> = [],
): FakeKeyValueStore {
  const values = new Map(initialEntries);
  let writeCount = 0;
  let maxWriteCount = Infinity;

  function readValue(key: string): string | null {
    if (store.shouldFailRead(key)) throw new Error(`Simulated read failure for key ${key}`);
    const value = values.get(key);
    if (value === undefined) return null;
    // A UTF-16 unit takes at most 3 bytes, so most values need no encoding.
    if (value.length * 3 > MAX_ROW_BYTES && countBytes(value) > MAX_ROW_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow for key ${key}`);
    }
    return value;
  }

  function hasRoomFor(key: string, value: string): boolean {
    if (store.maxTotalBytes === Infinity) return true;
    let totalBytes = countBytes(value);
    for (const [otherKey, otherValue] of values) {
      if (otherKey !== key) totalBytes += countBytes(otherValue);
    }
    return totalBytes <= store.maxTotalBytes;
  }

  /** A null value removes its key. */
  function writeValues(entries: readonly (readonly [string, string | null])[]): void {
    const failedKeys: string[] = [];
    for (const [key, value] of entries) {
      const isRefused = writeCount >= maxWriteCount || store.shouldFailWrite(key);
      if (isRefused || (value !== null && !hasRoomFor(key, value))) {
        failedKeys.push(key);
        continue;
      }
      if (value === null) values.delete(key);
      else values.set(key, value);
      writeCount += 1;
    }
    if (failedKeys.length > 0) {
      throw new Error(`Simulated write failure for keys ${failedKeys.join(', ')}`);
    }
  }

  const store: FakeKeyValueStore = {
    values,
    maxTotalBytes: Infinity,
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    get writeCount() {
      return writeCount;
    },
    killAfterWrites(count) {
      maxWriteCount = writeCount + count;
    },
    clearFailures() {
      maxWriteCount = Infinity;
      store.maxTotalBytes = Infinity;
      store.shouldFailRead = () => false;
      store.shouldFailWrite = () => false;
    },
    getLargestValueBytes: () => Math.max(0, ...[...values.values()].map(countBytes)),

    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    multiSet: async (entries) => writeValues(entries),
    multiRemove: async (keys) => writeValues(keys.map((key) => [key, null])),
  };
  return store;
}
