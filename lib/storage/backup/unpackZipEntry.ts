import { Inflate, ZipPassThrough } from 'fflate';
import noop from 'lodash/noop';

import type { PickedFile } from '@lib/services/FilePicker';

import { readDataOffset, type ZipEntry } from './zipDirectory';

/** Deflate expands at most about 1,000 times, which bounds the output of one chunk to 32 MB. */
const CHUNK_BYTES = 32 * 1024;

/**
 * Returns the content of `entry`, or null when it is damaged. Unpacking stops at the first byte
 * beyond the declared size, so a limit on declared sizes also holds for the real bytes.
 */
export async function unpackZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  afterChunk?: () => Promise<void>,
): Promise<Uint8Array | null> {
  const dataOffset = await readDataOffset(file, entry);
  if (dataOffset === null || dataOffset + entry.packedByteCount > file.byteCount) return null;

  const content = new Uint8Array(entry.unpackedByteCount);
  // fflate exposes its CRC-32 only through this class, which also counts the bytes.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = noop;
  function appendContent(chunk: Uint8Array, isFinal: boolean): void {
    // Throws a RangeError when the content exceeds the declared size.
    content.set(chunk, checksum.size);
    checksum.push(chunk, isFinal);
  }
  const decoder = entry.isDeflated ? new Inflate(appendContent) : { push: appendContent };

  for (let offset = 0; offset < entry.packedByteCount; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, entry.packedByteCount - offset);
    const chunk = await file.readBytes(dataOffset + offset, length);
    try {
      decoder.push(chunk, offset + length === entry.packedByteCount);
    } catch {
      return null;
    }
    await afterChunk?.();
  }

  const isIntact = checksum.size === content.length && checksum.crc >>> 0 === entry.crc;
  return isIntact ? content : null;
}
