import { z } from 'zod';

import { UserFacingError } from '@lib/errors';
import type { ProgressReporter } from '@lib/progress';

import { EXPORT_FORMAT, EXPORT_VERSION, type ExportData } from './exportFormat';
import { validateExport } from './validateExport';

const FOREIGN_FILE_MESSAGE = "This file isn't a Milewright backup or export.";

const formatSchema = z.looseObject({ format: z.literal(EXPORT_FORMAT) });

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(
      "This file isn't a ZIP backup or UTF-8 text. If you edited an export, save it as UTF-8.",
    );
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new UserFacingError('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    throw new UserFacingError(
      text.includes(EXPORT_FORMAT) || text.trimStart().startsWith('{')
        ? "The data in this file is cut off or isn't valid JSON."
        : FOREIGN_FILE_MESSAGE,
    );
  }
}

/** Rejects with a `UserFacingError` that names the first fault in `bytes`. */
export async function parseExportJson(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<ExportData> {
  const { data: document } = formatSchema.safeParse(parseJson(decodeText(bytes)));
  if (!document) throw new UserFacingError(FOREIGN_FILE_MESSAGE);
  if (typeof document.version === 'number' && document.version > EXPORT_VERSION) {
    throw new UserFacingError(
      'This file is from a newer version of Milewright. Update the app, then try again.',
    );
  }
  return validateExport(document, reportProgress);
}
