import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { MAX_REQUEST_BYTES } from '@contracts/common';

import { createRequestHandler } from './requestHandler';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

/** Returns a function that sends a request whose bearer token is the installation's uid. */
function createSender(execute = async () => ({})) {
  const installations = { authenticate: async (uid) => ({ uid, proExpiresAtMs: null }) };
  const handleRequest = createRequestHandler(installations, {
    requestSchema: z.strictObject({}),
    execute,
  });

  return async ({ uid = 'first', body = {}, byteCount = 2 } = {}) => {
    const result = { status: 200 };
    const response = {
      status: (status) => Object.assign(result, { status }) && response,
      json: (responseBody) => Object.assign(result, { body: responseBody }),
    };
    const headers = { authorization: `Bearer ${uid}` };
    const rawBody = Buffer.alloc(byteCount);
    await handleRequest({ method: 'POST', headers, body, rawBody }, response);
    return result;
  };
}

async function sendRequests(sendRequest, requestCount) {
  const results = await Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
  return results.map(({ status }) => status);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('the rate limit', () => {
  it('rejects the eleventh request of a minute', async () => {
    expect(await sendRequests(createSender(), 11)).toEqual([...Array(10).fill(200), 429]);
  });

  it('does not affect another installation', async () => {
    const sendRequest = createSender();
    await sendRequests(sendRequest, 11);
    expect(await sendRequest({ uid: 'second' })).toMatchObject({ status: 200 });
  });

  it('resets after a minute', async () => {
    const sendRequest = createSender();
    await sendRequests(sendRequest, 11);
    jest.advanceTimersByTime(60_000);
    expect(await sendRequest()).toMatchObject({ status: 200 });
  });
});

it.each([
  [MAX_REQUEST_BYTES, 200],
  [MAX_REQUEST_BYTES + 1, 413],
])('answers a body of %i bytes with status %i', async (byteCount, status) => {
  expect(await createSender()({ byteCount })).toMatchObject({ status });
});

it('hides the message of an unexpected error from the caller', async () => {
  const sendRequest = createSender(() => Promise.reject(new Error('Internal detail')));
  expect(await sendRequest()).toEqual({
    status: 500,
    body: { code: 'internal', message: 'Unexpected error.' },
  });
});

it('logs an unexpected error', async () => {
  const error = new Error('Internal detail');
  await createSender(() => Promise.reject(error))();
  expect(logger.error).toHaveBeenCalledWith('internal', error);
});

it('logs nothing of an invalid request', async () => {
  await createSender()({ body: { 'private text': true } });
  expect(logger.error).not.toHaveBeenCalled();
});
