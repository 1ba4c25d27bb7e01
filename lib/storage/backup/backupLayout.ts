import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';

import { UserFacingError } from '@lib/errors';

import { JSON_ENTRY_NAME, PHOTO_DIRECTORY } from './exportFormat';
import { assertEntryCount, assertJsonSize, assertPhotoSize, assertUnpackedSize } from './limits';
import type { ZipEntry } from './zipDirectory';

/** A `..` segment, a leading slash or a drive letter. */
const ESCAPING_PATH = /(^|\/)\.\.(\/|$)|^\/|^[A-Za-z]:/;
/** Directories and resource forks, which appear when a computer zips the backup again. */
const METADATA_PATH = /\/$|(^|\/)(__MACOSX\/|\._)/;

export interface BackupLayout {
  jsonEntry: ZipEntry;
  /** Keyed by the path relative to the directory of the JSON entry. */
  photoEntries: Map<string, ZipEntry>;
}

function assertSafePaths(entries: ZipEntry[]): void {
  const paths = new Set<string>();
  for (const { path } of entries) {
    if (ESCAPING_PATH.test(path)) {
      throw new UserFacingError(
        `This ZIP file has a path that leads outside the backup: "${truncate(path)}"`,
      );
    }
    if (paths.has(path)) {
      throw new UserFacingError(`This ZIP file has two files named "${truncate(path)}".`);
    }
    paths.add(path);
  }
}

function findJsonEntry(entries: ZipEntry[]): ZipEntry {
  const [jsonEntry, ...otherJsonEntries] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${JSON_ENTRY_NAME}`),
  );
  if (!jsonEntry) {
    throw new UserFacingError(
      `This ZIP file isn't a Milewright backup: it has no "${JSON_ENTRY_NAME}".`,
    );
  }
  if (otherJsonEntries.length > 0) {
    throw new UserFacingError('This ZIP file holds more than one backup. Zip only one of them.');
  }
  return jsonEntry;
}

/** Checks paths and limits before anything is unpacked. The backup may sit in a directory. */
export function resolveBackupLayout(entries: ZipEntry[]): BackupLayout {
  assertSafePaths(entries);
  const fileEntries = entries.filter(({ path }) => !METADATA_PATH.test(path));
  assertEntryCount(fileEntries.length);
  assertUnpackedSize(sumBy(fileEntries, (entry) => entry.unpackedByteCount));

  const jsonEntry = findJsonEntry(fileEntries);
  assertJsonSize(jsonEntry.unpackedByteCount);

  const rootDirectory = jsonEntry.path.slice(0, -JSON_ENTRY_NAME.length);
  const photoEntries = new Map<string, ZipEntry>();
  for (const entry of fileEntries) {
    if (!entry.path.startsWith(rootDirectory + PHOTO_DIRECTORY)) continue;
    assertPhotoSize(entry.unpackedByteCount);
    photoEntries.set(entry.path.slice(rootDirectory.length), entry);
  }
  return { jsonEntry, photoEntries };
}
