// The one path by which stored data changes.
import { isVehicleReadOnly } from '@lib/domain/plan';
import { listPhotoIds } from '@lib/domain/records/collections';
import type { BaseRecord } from '@lib/domain/records/fields';
import { UserFacingError } from '@lib/errors';
import type { Change } from '@lib/storage/Change';

import { applyChange } from './applyChange';
import { type DataState, findVehicle, listReferencedPhotoIds } from './dataState';
import { addRequiredTrips, syncStorageStatus } from './loadData';
import { removeUnusedPhotos } from './photoFiles';
import type { AppRuntime } from './runtime';

export class MissingVehicleError extends UserFacingError {
  constructor() {
    super('This vehicle has been deleted.');
  }
}

export interface CommitOptions {
  /** For saves that a lapse of Pro must not block: a restore, an undo, a tracked trip. */
  allowsReadOnly?: boolean;
}

/** Receives the latest state, after every earlier change, so that updates are never lost. */
type ChangeBuilder = (state: DataState) => Change;

function assertVehiclesAreWritable(next: DataState, change: Change, options: CommitOptions): void {
  const savedRecords = Object.values<readonly BaseRecord[]>(change.savedRecords ?? {}).flat();
  const vehicleIds = new Set([
    ...savedRecords.map((record) => record.vehicleId),
    ...(change.savedVehicles ?? []).map(({ id }) => id),
  ]);
  for (const vehicleId of vehicleIds) {
    if (!findVehicle(next, vehicleId)) throw new MissingVehicleError();
    if (!options.allowsReadOnly && isVehicleReadOnly(next, vehicleId, Date.now())) {
      throw new UserFacingError('This vehicle is read-only without Pro.');
    }
  }
}

function removesVehicles(change: Change): boolean {
  return change.removesAllVehicles === true || change.removedVehicleId !== undefined;
}

function mayReleasePhotos(change: Change): boolean {
  const editsRecordsWithPhotos = change.savedRecords?.serviceRecords !== undefined;
  const removesPhotos = listPhotoIds(change.removedRecords ?? {}).length > 0;
  return removesVehicles(change) || editsRecordsWithPhotos || removesPhotos;
}

async function writeChange(runtime: AppRuntime, change: Change, options: CommitOptions) {
  const { database, dataStore } = runtime;
  const previous = dataStore.getState();
  if (previous.status !== 'ready') throw new Error(`Cannot write in status ${previous.status}`);
  let next = applyChange(previous, change);
  assertVehiclesAreWritable(next, change, options);

  await database.write(change);

  if (removesVehicles(change)) next = syncStorageStatus(database, next);
  dataStore.setState(await addRequiredTrips(database, next));
  if (mayReleasePhotos(change)) await removeUnusedPhotos(runtime, listReferencedPhotoIds(previous));
}

/**
 * Writes a change atomically, then updates memory and deletes the photos that it released.
 * When it rejects, nothing has changed.
 */
export function commitChange(
  runtime: AppRuntime,
  buildChange: ChangeBuilder,
  options: CommitOptions = {},
): Promise<void> {
  return runtime.databaseMutex.runExclusive(() =>
    writeChange(runtime, buildChange(runtime.dataStore.getState()), options),
  );
}

/** Stores the file at `photoUri` together with the change that references it, or neither. */
export function commitChangeWithPhoto(
  runtime: AppRuntime,
  photoUri: string,
  buildChange: (photoId: string, state: DataState) => Change,
  options: CommitOptions = {},
): Promise<void> {
  return runtime.databaseMutex.runExclusive(async () => {
    const photoId = await runtime.services.mediaStore.save(photoUri);
    try {
      await writeChange(runtime, buildChange(photoId, runtime.dataStore.getState()), options);
    } catch (error) {
      await removeUnusedPhotos(runtime, [photoId]);
      throw error;
    }
  });
}
