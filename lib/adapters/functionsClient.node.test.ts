import { getNetworkStateAsync } from 'expo-network';
import { FirebaseError } from 'firebase/app';

import {
  ANNUAL_SUMMARY_REQUEST,
  DIAGNOSE_REQUEST,
  DIAGNOSE_RESPONSE,
} from '../../tests/support/functionRequests';
import {
  dropConnection,
  respondNever,
  respondWithHtml,
  respondWithJson,
  startLoopbackServer,
} from '../../tests/support/loopbackServer';
import { createAiClient } from './aiClient';
import { createFunctionsClient } from './functionsClient';
import { createSubscriptionClient } from './subscriptionClient';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));

const respondWithDiagnosis = respondWithJson(200, DIAGNOSE_RESPONSE);
const respondWithError = (status, code) => respondWithJson(status, { code, message: code });
const getIdToken = async ({ forceRefresh }) => (forceRefresh ? 'fresh' : 'cached');
const getAuthorizations = (requests) => requests.map(({ headers }) => headers.authorization);

async function startClient(responders, settings = {}) {
  const { url, requests } = await startLoopbackServer(...responders);
  const functionsClient = createFunctionsClient({ baseUrl: url, getIdToken, ...settings });
  const aiClient = createAiClient(functionsClient, 'Test provider');
  return {
    requests,
    aiClient,
    subscriptionClient: createSubscriptionClient(functionsClient),
    diagnose: (options) => aiClient.diagnose(DIAGNOSE_REQUEST, options),
  };
}

describe('a successful call', () => {
  it('posts the request with the ID token', async () => {
    const { diagnose, requests } = await startClient([respondWithDiagnosis]);
    await diagnose();
    expect(requests).toMatchObject([
      { path: '/diagnose', headers: { authorization: 'Bearer cached' }, body: DIAGNOSE_REQUEST },
    ]);
  });

  it('returns the response', async () => {
    const { diagnose } = await startClient([respondWithDiagnosis]);
    expect(await diagnose()).toEqual({ ok: true, value: DIAGNOSE_RESPONSE });
  });

  it('reports its steps in order', async () => {
    const steps = new Set();
    const { diagnose } = await startClient([respondWithDiagnosis]);
    await diagnose({ onStep: (step) => steps.add(step) });
    expect([...steps]).toEqual(['connecting', 'sending', 'waiting']);
  });
});

describe('a failed call', () => {
  it.each([
    ['a response outside the contract', 'unreadable', respondWithJson(200, { severity: 'low' })],
    ['a Wi-Fi login page', 'unreadable', respondWithHtml(200)],
    ['an invalid answer', 'unreadable', respondWithError(502, 'invalidAnswer')],
    ['a rejected token', 'unreadable', respondWithError(401, 'unauthenticated')],
    ['a 403 without an error code', 'unreadable', respondWithHtml(403)],
    ['an unusable photo', 'unusablePhoto', respondWithError(422, 'unusablePhoto')],
    ['a missing Pro claim', 'proRequired', respondWithError(403, 'proRequired')],
    ['the rate limit', 'busy', respondWithError(429, 'rateLimited')],
    ['a model outage', 'busy', respondWithError(503, 'modelUnavailable')],
    ['a 503 without an error code', 'busy', respondWithHtml(503)],
    ['a model timeout', 'timeout', respondWithError(504, 'modelTimeout')],
    ['a dropped connection', 'offline', dropConnection],
  ])('reports %s as %s', async (_description, failure, responder) => {
    const { diagnose } = await startClient([responder]);
    expect(await diagnose()).toEqual({ ok: false, failure });
  });

  it.each([
    ['auth/network-request-failed', 'offline'],
    ['auth/too-many-requests', 'unreadable'],
  ])('reports the sign-in error %s as %s', async (code, failure) => {
    const { diagnose } = await startClient([respondWithDiagnosis], {
      getIdToken: () => Promise.reject(new FirebaseError(code, code)),
    });
    expect(await diagnose()).toEqual({ ok: false, failure });
  });

  it('sends nothing without a connection', async () => {
    getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
    const { diagnose, requests } = await startClient([respondWithDiagnosis]);
    expect(await diagnose()).toEqual({ ok: false, failure: 'offline' });
    expect(requests).toEqual([]);
  });

  it('is not repeated after a server error', async () => {
    const { diagnose, requests } = await startClient([respondWithError(503, 'modelUnavailable')]);
    await diagnose();
    expect(requests).toHaveLength(1);
  });
});

describe('the timer', () => {
  afterEach(() => jest.useRealTimers());

  it('ends a call that gets no response', async () => {
    const { diagnose } = await startClient([respondNever], { timeoutMs: 300 });
    expect(await diagnose()).toEqual({ ok: false, failure: 'timeout' });
  });

  it('fails a sign-in after 30 seconds', async () => {
    const client = await startClient([], { getIdToken: () => new Promise(() => {}) });
    jest.useFakeTimers();
    const onResult = jest.fn();
    void client.diagnose().then(onResult);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ ok: false, failure: 'unreadable' });
  });
});

describe('cancellation', () => {
  it('ends a call that is waiting for its response', async () => {
    const controller = new AbortController();
    const { diagnose } = await startClient([() => controller.abort()]);
    expect(await diagnose({ signal: controller.signal })).toEqual({
      ok: false,
      failure: 'cancelled',
    });
  });

  it('during sign-in keeps the photo from being sent afterwards', async () => {
    const controller = new AbortController();
    const { diagnose, aiClient, requests } = await startClient([respondWithDiagnosis]);
    await diagnose({ signal: controller.signal, onStep: () => controller.abort() });
    // A second call gives the first one time to arrive.
    await aiClient.generateAnnualSummary(ANNUAL_SUMMARY_REQUEST);
    expect(requests.map(({ path }) => path)).toEqual(['/annualSummary']);
  });

  it('before the call reports no step', async () => {
    const onStep = jest.fn();
    const { diagnose } = await startClient([respondWithDiagnosis]);
    await diagnose({ signal: AbortSignal.abort(), onStep });
    expect(onStep).not.toHaveBeenCalled();
  });
});

describe('the ID token', () => {
  it.each([
    [401, 'unauthenticated'],
    [403, 'proRequired'],
  ])('is refreshed for one retry after status %i', async (status, code) => {
    const { diagnose, requests } = await startClient([respondWithError(status, code)]);
    await diagnose();
    expect(getAuthorizations(requests)).toEqual(['Bearer cached', 'Bearer fresh']);
  });

  it('is refreshed once after a subscription is verified', async () => {
    const { subscriptionClient, diagnose, requests } = await startClient([
      respondWithJson(200, { proExpiresAtMs: 1 }),
      respondWithDiagnosis,
    ]);
    await subscriptionClient.verifySubscription({ store: 'apple', purchaseId: '1' });
    await diagnose();
    await diagnose();
    expect(getAuthorizations(requests)).toEqual(['Bearer cached', 'Bearer fresh', 'Bearer cached']);
  });
});
