import type { HttpsFunction, Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { z } from 'zod';

import { MAX_REQUEST_BYTES } from '@contracts/common';
import type { ErrorResponse } from '@contracts/errors';

import { FunctionError } from './FunctionError';
import type { Installation, Installations } from './installations';
import { parseOrThrow } from './parseOrThrow';

const MAX_REQUESTS_PER_MINUTE = 10;

type Response = Parameters<HttpsFunction>[1];

export interface Endpoint<Body> {
  requestSchema: z.ZodType<Body>;
  requiresPro?: boolean;
  execute: (body: Body, installation: Installation) => Promise<object>;
}

function assertPostMethod({ method }: Request): void {
  if (method !== 'POST') {
    throw new FunctionError('methodNotAllowed', `Expected method POST, received ${method}.`);
  }
}

function assertBodySize(request: Request): void {
  // rawBody is undefined for a request without a body, despite its type.
  const byteCount = Buffer.isBuffer(request.rawBody) ? request.rawBody.length : 0;
  if (byteCount > MAX_REQUEST_BYTES) {
    const message = `The body has ${byteCount} bytes; the limit is ${MAX_REQUEST_BYTES}.`;
    throw new FunctionError('requestTooLarge', message);
  }
}

function getBearerToken({ headers }: Request): string {
  const token = headers.authorization?.match(/^Bearer (\S+)$/)?.[1];
  if (!token) {
    throw new FunctionError('unauthenticated', 'The Authorization header has no bearer token.');
  }
  return token;
}

async function consumeRateLimit(rateLimiter: RateLimiterMemory, uid: string): Promise<void> {
  await rateLimiter.consume(uid).catch(() => {
    const message = `The limit is ${MAX_REQUESTS_PER_MINUTE} requests per minute.`;
    throw new FunctionError('rateLimited', message);
  });
}

function assertPro({ proExpiresAtMs }: Installation): void {
  if (proExpiresAtMs === null || proExpiresAtMs <= Date.now()) {
    throw new FunctionError('proRequired', 'The proExpiresAtMs claim is absent or in the past.');
  }
}

function sendError(response: Response, error: unknown): void {
  const { status, code, message } =
    error instanceof FunctionError ? error : new FunctionError('internal', 'Unexpected error.');
  // A 4xx message can quote the request's field names, which the caller chooses.
  if (status >= 500) logger.error(code, error);
  if (code === 'methodNotAllowed') response.set('Allow', 'POST');
  response.status(status).json({ code, message } satisfies ErrorResponse);
}

/** The checks that every function shares, in order. The rate limit counts per instance. */
export function createRequestHandler<Body>(installations: Installations, endpoint: Endpoint<Body>) {
  const rateLimiter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });

  return async (request: Request, response: Response): Promise<void> => {
    try {
      assertPostMethod(request);
      assertBodySize(request);
      const installation = await installations.authenticate(getBearerToken(request));
      await consumeRateLimit(rateLimiter, installation.uid);
      if (endpoint.requiresPro) assertPro(installation);
      const body = parseOrThrow(endpoint.requestSchema, request.body, 'invalidRequest');
      response.json(await endpoint.execute(body, installation));
    } catch (error) {
      sendError(response, error);
    }
  };
}
