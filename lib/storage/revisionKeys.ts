// A stored key is `milewright/v<version>/<name>@<revision>`, with `-deleted` after a tombstone.

const FORMAT_VERSION = 1;

/** The name of the marker that exists while a multi-value change is being written. */
export const PENDING_MARKER_NAME = 'pending';

const KEY_PATTERN = /^milewright\/v(\d+)\/(.*)$/;
const TOMBSTONE_SUFFIX = '-deleted';

export class NewerFormatError extends Error {}

export interface RevisionKey {
  key: string;
  name: string;
  revision: number;
  isTombstone: boolean;
}

export function formatKey(name: string, revision: number, isTombstone = false): string {
  return `milewright/v${FORMAT_VERSION}/${name}@${revision}${isTombstone ? TOMBSTONE_SUFFIX : ''}`;
}

/** Returns null for a key of another module, such as the sign-in state or an open trip. */
export function parseKey(key: string): RevisionKey | null {
  const [, version, path] = KEY_PATTERN.exec(key) ?? [];
  if (path === undefined) return null;
  if (Number(version) > FORMAT_VERSION) {
    throw new NewerFormatError(`Stored format version ${version} exceeds ${FORMAT_VERSION}`);
  }
  const separatorIndex = path.lastIndexOf('@');
  const revision = Number.parseInt(path.slice(separatorIndex + 1), 10);
  if (separatorIndex < 0 || Number.isNaN(revision)) return null;
  const name = path.slice(0, separatorIndex);
  return { key, name, revision, isTombstone: path.endsWith(TOMBSTONE_SUFFIX) };
}
