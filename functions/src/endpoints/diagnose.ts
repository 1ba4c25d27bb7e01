import { z } from 'zod';

import {
  type DiagnoseRequest,
  type DiagnoseResponse,
  diagnoseResponseSchema,
  THEME_TAGS,
} from '@contracts/diagnose';

import type { Model } from '../model/Model';
import { parseOrThrow } from '../parseOrThrow';
import { assertUsablePhoto } from './assertUsablePhoto';

// Tags only feed the annual counts, so an unknown or repeated one is not worth losing the answer.
const diagnosisSchema = diagnoseResponseSchema.extend({
  themeTags: z
    .array(z.string())
    .transform((tags) => THEME_TAGS.filter((tag) => tags.includes(tag))),
});

export async function diagnosePhoto(
  model: Model,
  request: DiagnoseRequest,
): Promise<DiagnoseResponse> {
  const answer = await model.diagnosePhoto(request);
  assertUsablePhoto(answer);
  return parseOrThrow(diagnosisSchema, answer, 'invalidAnswer');
}
