// Writing and reading share these checks, so the app never writes a file that it would refuse.
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_PHOTO_BYTES,
  MAX_EXPORT_JSON_BYTES,
} from '@constants/backupLimits';
import { UserFacingError } from '@lib/errors';
import { formatByteCount } from '@lib/format/formatByteCount';
import { formatNumber } from '@lib/format/formatNumber';

function createByteLimitAssertion(subject: string, maxByteCount: number) {
  return (byteCount: number): void => {
    if (byteCount <= maxByteCount) return;
    throw new UserFacingError(`${subject} is over the limit of ${formatByteCount(maxByteCount)}.`);
  };
}

export const assertJsonSize = createByteLimitAssertion('The data file', MAX_EXPORT_JSON_BYTES);
export const assertPhotoSize = createByteLimitAssertion('A photo', MAX_BACKUP_PHOTO_BYTES);
export const assertUnpackedSize = createByteLimitAssertion('The unzipped backup', MAX_BACKUP_BYTES);

export function assertEntryCount(entryCount: number): void {
  if (entryCount <= MAX_BACKUP_ENTRY_COUNT) return;
  throw new UserFacingError(
    `The backup is over the limit of ${formatNumber(MAX_BACKUP_ENTRY_COUNT)} files.`,
  );
}
