import difference from 'lodash/difference';

import { listReferencedPhotoIds } from './dataState';
import type { AppRuntime } from './runtime';

/** Deletes those of `photoIds` that no record uses. The next launch retries a failed deletion. */
export async function removeUnusedPhotos(runtime: AppRuntime, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const referencedIds = listReferencedPhotoIds(runtime.dataStore.getState());
  const unusedIds = difference(photoIds, referencedIds, [...runtime.retainedPhotoIds]);
  await Promise.allSettled(unusedIds.map((id) => runtime.services.mediaStore.remove(id)));
}

/** Deletes every unused photo, such as those left by an interrupted change. Never rejects. */
export function removeOrphanedPhotos(runtime: AppRuntime): Promise<void> {
  return runtime.databaseMutex.runExclusive(async () => {
    const { status, unreadableNames } = runtime.dataStore.getState();
    // An unreadable value may reference any photo.
    if (status !== 'ready' || unreadableNames.length > 0) return;
    const photoIds = await runtime.services.mediaStore.listIds().catch(() => []);
    await removeUnusedPhotos(runtime, photoIds);
  });
}
