import { isAxiosError } from 'axios';
import { FirebaseError } from 'firebase/app';

import { type ErrorCode, errorResponseSchema } from '@contracts/errors';
import type { CallFailure } from '@lib/services/functionCall';

const FAILURES_BY_ERROR_CODE: Record<ErrorCode, CallFailure> = {
  invalidRequest: 'unreadable',
  unauthenticated: 'unreadable',
  proRequired: 'proRequired',
  methodNotAllowed: 'unreadable',
  requestTooLarge: 'unusablePhoto',
  unusablePhoto: 'unusablePhoto',
  rateLimited: 'busy',
  internal: 'busy',
  invalidAnswer: 'unreadable',
  modelUnavailable: 'busy',
  storeUnavailable: 'busy',
  modelTimeout: 'timeout',
};

/** For responses of Google's front end, which have no error code of ours. */
function getFailureFromStatus(status: number): CallFailure {
  if (status === 504) return 'timeout';
  return status === 429 || status >= 500 ? 'busy' : 'unreadable';
}

/** Classifies an error of sign-in, the request or the response validation. */
export function getCallFailure(error: unknown): CallFailure {
  if (error instanceof FirebaseError && error.code === 'auth/network-request-failed') {
    return 'offline';
  }
  if (!isAxiosError(error)) return 'unreadable';
  if (!error.response) return 'offline';

  const { data: body } = errorResponseSchema.safeParse(error.response.data);
  return body ? FAILURES_BY_ERROR_CODE[body.code] : getFailureFromStatus(error.response.status);
}
