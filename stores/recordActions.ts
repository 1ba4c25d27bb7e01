import type { CalendarDate } from '@lib/domain/calendarDate';
import { type CollectionName, listPhotoIds, type RecordOf } from '@lib/domain/records/collections';
import type { BaseRecord } from '@lib/domain/records/fields';

import { commitChange, type CommitOptions } from './commitChange';
import { removeUnusedPhotos } from './photoFiles';
import type { AppRuntime } from './runtime';

/** The identity of a new record. */
export function createBaseRecord(
  runtime: AppRuntime,
  vehicleId: string,
  date: CalendarDate,
): BaseRecord {
  return { id: runtime.services.createId(), vehicleId, date, createdAt: new Date().toISOString() };
}

/** Adds `record`, or replaces the one with its id. */
export function saveRecord<Name extends CollectionName>(
  runtime: AppRuntime,
  collection: Name,
  record: RecordOf<Name>,
  options?: CommitOptions,
): Promise<void> {
  return commitChange(runtime, () => ({ savedRecords: { [collection]: [record] } }), options);
}

/** A stored deletion. The record's photo stays until one of the two functions is called. */
export interface Removal {
  undo: () => Promise<void>;
  finalize: () => Promise<void>;
}

export async function removeRecord<Name extends CollectionName>(
  runtime: AppRuntime,
  collection: Name,
  record: RecordOf<Name>,
): Promise<Removal> {
  const removedRecords = { [collection]: [record] };
  const photoIds = listPhotoIds(removedRecords);
  const finalize = () => {
    for (const id of photoIds) runtime.retainedPhotoIds.delete(id);
    return removeUnusedPhotos(runtime, photoIds);
  };

  for (const id of photoIds) runtime.retainedPhotoIds.add(id);
  try {
    await commitChange(runtime, () => ({ removedRecords }));
  } catch (error) {
    await finalize();
    throw error;
  }
  return {
    undo: () => saveRecord(runtime, collection, record, { allowsReadOnly: true }).finally(finalize),
    finalize,
  };
}
