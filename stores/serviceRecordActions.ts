import type { ExtractReceiptResponse } from '@contracts/extractReceipt';
import { getToday } from '@lib/domain/calendarDate';
import { incrementUsage } from '@lib/domain/plan';
import type { Completion, ServiceRecord } from '@lib/domain/records/maintenance';
import type { FormPhoto } from '@lib/forms/serviceForm';
import type { CallOptions } from '@lib/services/functionCall';
import type { EncodedPhoto } from '@lib/services/PhotoSource';
import type { Change } from '@lib/storage/Change';

import { type AiResult, requestAi } from './aiRequest';
import { commitChange, commitChangeWithPhoto } from './commitChange';
import type { AppRuntime } from './runtime';

export interface ServiceRecordDraft extends Omit<ServiceRecord, 'photoId'> {
  photo: FormPhoto | null;
}

/** The record takes the place of `completion` only if it completes the same schedule item. */
export function saveServiceRecord(
  runtime: AppRuntime,
  { photo, ...fields }: ServiceRecordDraft,
  completion?: Completion,
): Promise<void> {
  const isReplaced = completion && fields.scheduleCodes.includes(completion.code);
  const buildChange = (photoId: string | null): Change => ({
    savedRecords: { serviceRecords: [{ ...fields, photoId }] },
    removedRecords: isReplaced ? { completions: [completion] } : {},
  });

  if (photo && 'uri' in photo) return commitChangeWithPhoto(runtime, photo.uri, buildChange);
  return commitChange(runtime, () => buildChange(photo?.id ?? null));
}

/** Sends the photo and nothing else. Only a parsed answer counts against the quota. */
export async function extractReceipt(
  runtime: AppRuntime,
  vehicleId: string,
  photo: EncodedPhoto,
  options: CallOptions,
): Promise<AiResult<ExtractReceiptResponse>> {
  const result = await requestAi(runtime, { vehicleId, quotaName: 'extractions' }, (aiClient) =>
    aiClient.extractReceipt({ consent: true, photo: photo.base64 }, options),
  );
  if (result.ok) {
    // A counter that cannot be written must not cost the user the answer.
    await commitChange(runtime, ({ usage }) => ({
      documents: { usage: incrementUsage(usage, 'extractions', getToday()) },
    })).catch(() => undefined);
  }
  return result;
}
