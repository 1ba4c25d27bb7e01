import type { ErrorCode } from '@contracts/errors';

const HTTP_STATUSES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  unauthenticated: 401,
  proRequired: 403,
  methodNotAllowed: 405,
  requestTooLarge: 413,
  unusablePhoto: 422,
  rateLimited: 429,
  internal: 500,
  invalidAnswer: 502,
  modelUnavailable: 503,
  storeUnavailable: 503,
  modelTimeout: 504,
};

/** An expected failure. `message` can be logged, so it must not quote a photo, note or answer. */
export class FunctionError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUSES[code];
  }
}
