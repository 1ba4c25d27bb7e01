import uniq from 'lodash/uniq';

import { listPhotoIds } from '@lib/domain/records/collections';
import { UserFacingError } from '@lib/errors';
import { INITIAL_PROGRESS, type ProgressReporter } from '@lib/progress';
import type { PickedFile } from '@lib/services/FilePicker';

import { resolveBackupLayout } from './backupLayout';
import { type ExportData, getPhotoEntryName } from './exportFormat';
import { assertJsonSize } from './limits';
import { parseExportJson } from './parseExportJson';
import { matchesChecksum, unpackZipEntry } from './unpackZipEntry';
import { isZipFile, readZipDirectory, type ZipEntry } from './zipDirectory';

/** A validated file. It stays usable until the `PickedFile` is released. */
export interface Backup {
  kind: 'zip' | 'json';
  data: ExportData;
  /** The photos that a record refers to and the file holds undamaged. */
  intactPhotoIds: string[];
  /** Reads one of `intactPhotoIds`, without repeating its checksum. */
  readPhoto(photoId: string): Promise<Uint8Array | null>;
}

async function openJson(file: PickedFile, reportProgress: ProgressReporter): Promise<Backup> {
  assertJsonSize(file.byteCount);
  const data = await parseExportJson(await file.readBytes(0, file.byteCount), reportProgress);
  return { kind: 'json', data, intactPhotoIds: [], readPhoto: () => Promise.resolve(null) };
}

async function readJsonEntry(
  file: PickedFile,
  jsonEntry: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<ExportData> {
  const jsonBytes = await unpackZipEntry(file, jsonEntry, () => reportProgress(INITIAL_PROGRESS));
  if (!jsonBytes || !matchesChecksum(jsonBytes, jsonEntry)) {
    throw new UserFacingError('The records in this backup are damaged. Copy or download it again.');
  }
  return parseExportJson(jsonBytes, reportProgress);
}

async function openZip(file: PickedFile, reportProgress: ProgressReporter): Promise<Backup> {
  const { jsonEntry, photoEntries } = resolveBackupLayout(await readZipDirectory(file));
  const data = await readJsonEntry(file, jsonEntry, reportProgress);

  async function readPhoto(photoId: string): Promise<Uint8Array | null> {
    const entry = photoEntries.get(getPhotoEntryName(photoId));
    return entry ? unpackZipEntry(file, entry) : null;
  }

  const photoIds = uniq(listPhotoIds(data.records));
  const intactPhotoIds: string[] = [];
  for (const [index, photoId] of photoIds.entries()) {
    const entry = photoEntries.get(getPhotoEntryName(photoId));
    const bytes = entry && (await unpackZipEntry(file, entry));
    if (bytes && matchesChecksum(bytes, entry)) intactPhotoIds.push(photoId);
    await reportProgress({
      step: 'photos',
      completedCount: index + 1,
      totalCount: photoIds.length,
    });
  }
  return { kind: 'zip', data, intactPhotoIds, readPhoto };
}

/**
 * Validates a ZIP backup or a JSON export, whatever its file name, and writes nothing. Rejects with
 * a `UserFacingError` that names the first fault.
 */
export async function openBackup(
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<Backup> {
  return (await isZipFile(file)) ? openZip(file, reportProgress) : openJson(file, reportProgress);
}
