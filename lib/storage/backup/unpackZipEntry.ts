import { buf as calculateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import type { PickedFile } from '@lib/services/FilePicker';

import { readDataOffset, type ZipEntry } from './zipDirectory';

/** Deflate expands at most about 1,000 times, which bounds the output of one chunk to 32 MB. */
const CHUNK_BYTES = 32 * 1024;

/** No compressor doubles its input, so a larger entry is damaged and is not worth reading. */
function hasPlausibleSize({ packedByteCount, unpackedByteCount }: ZipEntry): boolean {
  return packedByteCount <= 2 * unpackedByteCount + CHUNK_BYTES;
}

async function inflateEntry(
  file: PickedFile,
  entry: ZipEntry,
  dataOffset: number,
  afterChunk?: () => Promise<void>,
): Promise<Uint8Array | null> {
  const content = new Uint8Array(entry.unpackedByteCount);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError when the content exceeds the declared size.
    content.set(chunk, byteCount);
    byteCount += chunk.length;
  });

  for (let offset = 0; offset < entry.packedByteCount; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, entry.packedByteCount - offset);
    const chunk = await file.readBytes(dataOffset + offset, length);
    try {
      inflater.push(chunk, offset + length === entry.packedByteCount);
    } catch {
      return null;
    }
    await afterChunk?.();
  }
  return content.subarray(0, byteCount);
}

/**
 * Returns the content of `entry`, or null when it is malformed. Content beyond the declared size
 * counts as malformed, so a limit on declared sizes also holds for the real bytes.
 */
export async function unpackZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  afterChunk?: () => Promise<void>,
): Promise<Uint8Array | null> {
  const dataOffset = await readDataOffset(file, entry);
  if (dataOffset === null || !hasPlausibleSize(entry)) return null;
  const content = entry.isDeflated
    ? await inflateEntry(file, entry, dataOffset, afterChunk)
    : await file.readBytes(dataOffset, entry.packedByteCount);
  return content?.length === entry.unpackedByteCount ? content : null;
}

/** This is the slowest part of reading a backup, so callers check each entry only once. */
export function matchesChecksum(content: Uint8Array, entry: ZipEntry): boolean {
  return calculateCrc32(content) === entry.crc;
}
