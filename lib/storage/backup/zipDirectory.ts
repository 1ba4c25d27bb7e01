// fflate's streaming `Unzip` ignores the central directory: it accepts a truncated archive, checks
// no CRC, and ends an entry early when a photo happens to contain a ZIP signature. This module
// reads the directory instead. Field offsets are those of the ZIP specification (APPNOTE 4.3).
import { strFromU8 } from 'fflate';

import { BYTES_PER_MEGABYTE } from '@constants/backupLimits';
import { UserFacingError } from '@lib/errors';
import type { PickedFile } from '@lib/services/FilePicker';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * BYTES_PER_MEGABYTE;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const DAMAGED_MESSAGE = 'This ZIP file is cut off or damaged. Copy or download it again.';
const UNSUPPORTED_MESSAGE =
  "This ZIP file uses a compression format that Milewright can't read. Use the original backup.";

export interface ZipEntry {
  path: string;
  isDeflated: boolean;
  /** Signed, as the crc-32 package returns it. */
  crc: number;
  packedByteCount: number;
  unpackedByteCount: number;
  headerOffset: number;
}

async function readView(file: PickedFile, offset: number, length: number): Promise<DataView> {
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasHeader(view: DataView, offset: number, header: typeof END_RECORD): boolean {
  return (
    offset + header.length <= view.byteLength && view.getUint32(offset, true) === header.signature
  );
}

export async function isZipFile(file: PickedFile): Promise<boolean> {
  return strFromU8(await file.readBytes(0, 2), true) === 'PK';
}

async function readEndRecord(file: PickedFile) {
  const tailLength = Math.min(file.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await readView(file, file.byteCount - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (hasHeader(tail, offset, END_RECORD)) {
      return {
        entryCount: tail.getUint16(offset + 10, true),
        directoryLength: tail.getUint32(offset + 12, true),
        directoryOffset: tail.getUint32(offset + 16, true),
      };
    }
  }
  throw new UserFacingError(DAMAGED_MESSAGE);
}

function parseCentralHeader(directory: DataView, offset: number) {
  if (!hasHeader(directory, offset, CENTRAL_HEADER)) throw new UserFacingError(DAMAGED_MESSAGE);
  const readUint16 = (fieldOffset: number) => directory.getUint16(offset + fieldOffset, true);
  const readUint32 = (fieldOffset: number) => directory.getUint32(offset + fieldOffset, true);

  const pathOffset = offset + CENTRAL_HEADER.length;
  const pathLength = readUint16(28);
  const nextOffset = pathOffset + pathLength + readUint16(30) + readUint16(32);
  if (nextOffset > directory.byteLength) throw new UserFacingError(DAMAGED_MESSAGE);
  const pathBytes = new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, pathLength);

  const method = readUint16(10);
  const entry: ZipEntry = {
    // Windows PowerShell writes backslashes.
    path: strFromU8(pathBytes).replaceAll('\\', '/'),
    isDeflated: method === DEFLATE_METHOD,
    crc: directory.getInt32(offset + 16, true),
    packedByteCount: readUint32(20),
    unpackedByteCount: readUint32(24),
    headerOffset: readUint32(42),
  };

  if (readUint16(8) & ENCRYPTED_FLAG) {
    throw new UserFacingError('This ZIP file has a password. Zip it again without one.');
  }
  const isZip64 = [entry.packedByteCount, entry.headerOffset].includes(ZIP64_MARKER);
  if (isZip64 || (!entry.isDeflated && method !== STORED_METHOD)) {
    throw new UserFacingError(UNSUPPORTED_MESSAGE);
  }
  return { entry, nextOffset };
}

export async function readZipDirectory(file: PickedFile): Promise<ZipEntry[]> {
  const { entryCount, directoryLength, directoryOffset } = await readEndRecord(file);
  if (directoryOffset === ZIP64_MARKER) throw new UserFacingError(UNSUPPORTED_MESSAGE);
  const directory = await readView(
    file,
    directoryOffset,
    Math.min(directoryLength, MAX_DIRECTORY_BYTES),
  );

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const { entry, nextOffset } = parseCentralHeader(directory, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  if (offset !== directoryLength) throw new UserFacingError(DAMAGED_MESSAGE);
  return entries;
}

/** Returns the offset of the packed bytes of `entry`, or null when its header is damaged. */
export async function readDataOffset(file: PickedFile, entry: ZipEntry): Promise<number | null> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.length);
  if (!hasHeader(header, 0, LOCAL_HEADER)) return null;
  const pathLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.length + pathLength + extraLength;
}
