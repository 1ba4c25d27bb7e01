import { type DeflateOptions, Zip, ZipDeflate } from 'fflate';
import uniq from 'lodash/uniq';

import { listPhotoIds } from '@lib/domain/records/collections';
import type { ProgressReporter } from '@lib/progress';
import type { ChunkWriter } from '@lib/services/FileSharer';
import type { MediaStore } from '@lib/services/MediaStore';

import { type ExportData, getPhotoEntryName, JSON_ENTRY_NAME } from './exportFormat';
import { assertEntryCount, assertPhotoSize, assertUnpackedSize } from './limits';
import { writeExportJson } from './writeExportJson';

const JSON_COMPRESSION: DeflateOptions = { level: 1 };
/**
 * JPEG does not shrink. Level 0 is used in place of a stored entry because some unzip tools cannot
 * find the end of a stored entry whose size follows its data.
 */
const PHOTO_COMPRESSION: DeflateOptions = { level: 0 };

export interface BackupZipResult {
  byteCount: number;
  photoCount: number;
  /** Photos that a record refers to and the phone does not have. */
  missingPhotoCount: number;
}

/** Holds one photo in memory at a time. */
export async function writeBackupZip(
  data: ExportData,
  mediaStore: Pick<MediaStore, 'readBytes'>,
  writeChunk: ChunkWriter,
  reportProgress: ProgressReporter,
): Promise<BackupZipResult> {
  const photoIds = uniq(listPhotoIds(data.records));
  assertEntryCount(1 + photoIds.length);

  const result: BackupZipResult = { byteCount: 0, photoCount: 0, missingPhotoCount: 0 };
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    result.byteCount += chunk.length;
    writeChunk(chunk);
  });
  function addEntry(name: string, compression: DeflateOptions): ZipDeflate {
    const entry = new ZipDeflate(name, compression);
    zip.add(entry);
    return entry;
  }

  const jsonEntry = addEntry(JSON_ENTRY_NAME, JSON_COMPRESSION);
  let unpackedByteCount = await writeExportJson(
    data,
    (chunk) => jsonEntry.push(chunk),
    reportProgress,
  );
  jsonEntry.push(new Uint8Array(0), true);

  for (const [index, photoId] of photoIds.entries()) {
    const bytes = await mediaStore.readBytes(photoId);
    if (bytes) {
      unpackedByteCount += bytes.length;
      assertPhotoSize(bytes.length);
      assertUnpackedSize(unpackedByteCount);
      addEntry(getPhotoEntryName(photoId), PHOTO_COMPRESSION).push(bytes, true);
      result.photoCount += 1;
    } else {
      result.missingPhotoCount += 1;
    }
    await reportProgress({
      step: 'photos',
      completedCount: index + 1,
      totalCount: photoIds.length,
    });
  }
  zip.end();
  return result;
}
