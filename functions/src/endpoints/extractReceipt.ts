import type { ExtractReceiptRequest, ExtractReceiptResponse } from '@contracts/extractReceipt';

import type { Model } from '../model/Model';
import { assertUsablePhoto } from './assertUsablePhoto';
import { sanitizeReceipt } from './sanitizeReceipt';

export async function extractReceipt(
  model: Model,
  request: ExtractReceiptRequest,
): Promise<ExtractReceiptResponse> {
  const answer = await model.extractReceipt(request);
  assertUsablePhoto(answer);
  return sanitizeReceipt(answer, Date.now());
}
