import { z } from 'zod';

import { FunctionError } from '../FunctionError';
import { parseOrThrow } from '../parseOrThrow';

const usabilitySchema = z.object({ isPhotoUsable: z.boolean() });

export function assertUsablePhoto(answer: unknown): void {
  if (!parseOrThrow(usabilitySchema, answer, 'invalidAnswer').isPhotoUsable) {
    throw new FunctionError('unusablePhoto', 'The model reported an unclear or unrelated photo.');
  }
}
