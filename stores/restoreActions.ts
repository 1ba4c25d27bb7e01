import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { listPhotoIds } from '@lib/domain/records/collections';
import { COMMIT_PROGRESS, type ProgressReporter } from '@lib/progress';
import type { PickedFile } from '@lib/services/FilePicker';
import { type Backup, openBackup } from '@lib/storage/backup/openBackup';

import { replaceAllData } from './dataActions';
import { removeUnusedPhotos } from './photoFiles';
import type { AppRuntime } from './runtime';

export interface RestorePreview {
  fileName: string;
  backup: Backup;
  /** The photos that the records will have after the restore. */
  photoCount: number;
  /** Photos that are neither intact in the file nor already on this phone. */
  missingPhotoCount: number;
}

/** Validates `file` completely and changes nothing. */
export async function previewRestore(
  runtime: AppRuntime,
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<RestorePreview> {
  const backup = await openBackup(file, reportProgress);
  const photoIds = uniq(listPhotoIds(backup.data.records));
  const storedPhotoIds = await runtime.services.mediaStore.listIds();
  const missingPhotoCount = difference(photoIds, backup.intactPhotoIds, storedPhotoIds).length;
  return {
    fileName: file.name,
    backup,
    photoCount: photoIds.length - missingPhotoCount,
    missingPhotoCount,
  };
}

/**
 * Replaces all vehicles and records, or rejects and changes nothing. New photos are written first:
 * until the records are committed nothing refers to them, so the next launch would delete them.
 */
export async function restoreBackup(
  runtime: AppRuntime,
  backup: Backup,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { mediaStore } = runtime.services;
  // The content of a photo id never changes, so a stored photo is not written again.
  const newPhotoIds = difference(backup.intactPhotoIds, await mediaStore.listIds());
  try {
    for (const [index, photoId] of newPhotoIds.entries()) {
      await reportProgress({
        step: 'photos',
        completedCount: index,
        totalCount: newPhotoIds.length,
      });
      const bytes = await backup.readPhoto(photoId);
      if (!bytes) throw new Error(`Photo ${photoId} became unreadable after validation`);
      await mediaStore.writeBytes(photoId, bytes);
    }
    await reportProgress(COMMIT_PROGRESS);
    await replaceAllData(runtime, backup.data);
  } catch (error) {
    await removeUnusedPhotos(runtime, newPhotoIds);
    throw error;
  }
}
