import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalidRequest',
  'unauthenticated',
  'proRequired',
  'methodNotAllowed',
  'requestTooLarge',
  'unusablePhoto',
  'rateLimited',
  'internal',
  'invalidAnswer',
  'modelUnavailable',
  'storeUnavailable',
  'modelTimeout',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The body of every error response. `message` is for developers and is never shown to users. */
export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
