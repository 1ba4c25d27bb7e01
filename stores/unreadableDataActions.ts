import { UserFacingError } from '@lib/errors';

import { loadAllTrips, loadData, syncStorageStatus } from './loadData';
import { removeOrphanedPhotos } from './photoFiles';
import type { AppRuntime } from './runtime';

/** Rereads everything, old trips included, and rejects if anything is still unreadable. */
export async function retryUnreadableValues(runtime: AppRuntime): Promise<void> {
  await loadData(runtime);
  const { unreadableNames } = await loadAllTrips(runtime);
  if (unreadableNames.length > 0) throw new UserFacingError("It still won't open.");
}

/** Shares the unreadable values as they are stored; null stands for one that the phone withholds. */
export async function exportUnreadableValues(runtime: AppRuntime): Promise<void> {
  const names = runtime.dataStore.getState().unreadableNames;
  const values = await runtime.databaseMutex.runExclusive(() =>
    runtime.database.readRawValues(names),
  );
  const entries = names.map((name, index) => ({ name, value: values[index] }));
  await runtime.services.fileSharer.shareText({
    name: 'milewright-unreadable-data.json',
    mimeType: 'application/json',
    text: JSON.stringify(entries, null, 2),
  });
}

export async function discardUnreadableValues(runtime: AppRuntime): Promise<void> {
  const { database, databaseMutex, dataStore } = runtime;
  await databaseMutex.runExclusive(async () => {
    await database.discardUnreadableValues();
    dataStore.setState(syncStorageStatus(database, dataStore.getState()));
  });
  await removeOrphanedPhotos(runtime);
}
