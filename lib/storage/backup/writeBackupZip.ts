import { buf as calculateCrc32 } from 'crc-32';
import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';
import uniq from 'lodash/uniq';

import { listPhotoIds } from '@lib/domain/records/collections';
import type { ProgressReporter } from '@lib/progress';
import type { ChunkWriter } from '@lib/services/FileSharer';
import type { MediaStore } from '@lib/services/MediaStore';

import { type ExportData, getPhotoEntryName, JSON_ENTRY_NAME } from './exportFormat';
import { assertEntryCount, assertPhotoSize, assertUnpackedSize } from './limits';
import { writeExportJson } from './writeExportJson';

export interface BackupZipResult {
  byteCount: number;
  photoCount: number;
  /** Photos that a record refers to and the phone does not have. */
  missingPhotoCount: number;
}

/** JPEG does not shrink. fflate's ZipPassThrough would do the same with a slower checksum. */
function addStoredEntry(zip: Zip, filename: string, bytes: Uint8Array): void {
  const entry: ZipInputFile = {
    filename,
    size: bytes.length,
    crc: calculateCrc32(bytes),
    compression: 0,
  };
  zip.add(entry);
  entry.ondata?.(null, bytes.slice(), true);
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

  const jsonEntry = new ZipDeflate(JSON_ENTRY_NAME, { level: 1 });
  zip.add(jsonEntry);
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
      addStoredEntry(zip, getPhotoEntryName(photoId), bytes);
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
