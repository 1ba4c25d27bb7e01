import {
  type AnnualSummaryRequest,
  type AnnualSummaryResponse,
  annualSummaryResponseSchema,
} from '@contracts/annualSummary';

import type { Model } from '../model/Model';
import { parseOrThrow } from '../parseOrThrow';

export async function generateAnnualSummary(
  model: Model,
  request: AnnualSummaryRequest,
): Promise<AnnualSummaryResponse> {
  const answer = await model.generateAnnualSummary(request);
  return parseOrThrow(annualSummaryResponseSchema, answer, 'invalidAnswer');
}
