import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify, SignJWT } from 'jose';

import { APPLICATION_ID, PRODUCT_IDS } from '@contracts/verifySubscription';

import {
  dropConnection,
  respondNever,
  respondWithHtml,
  respondWithJson,
  startLoopbackServer,
} from '../../../tests/support/loopbackServer';
import { createAppleVerifier } from './appleVerifier';

const TRANSACTION_ID = '2000000123456789';
const EXPIRY_MS = Date.parse('2027-06-01T00:00:00Z');
const GRACE_EXPIRY_MS = Date.parse('2027-06-17T00:00:00Z');

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' });

const respondNotFound = respondWithJson(404, { errorCode: 4040010 });
const signPayload = (payload) =>
  new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);

async function respondWithSubscription({
  bundleId = APPLICATION_ID,
  status = 1,
  transaction = {},
  renewal = {},
} = {}) {
  const subscription = {
    status,
    originalTransactionId: TRANSACTION_ID,
    signedTransactionInfo: await signPayload({
      productId: PRODUCT_IDS.annual,
      expiresDate: EXPIRY_MS,
      ...transaction,
    }),
    signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }),
  };
  return respondWithJson(200, { bundleId, data: [{ lastTransactions: [subscription] }] });
}

async function startStore(productionResponder, sandboxResponder = respondNotFound, timeoutMs) {
  const production = await startLoopbackServer(productionResponder);
  const sandbox = await startLoopbackServer(sandboxResponder);
  const { getExpiryMs } = createAppleVerifier({
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKeyPem,
    timeoutMs,
  });
  return { getExpiryMs, production, sandbox };
}

describe('the request', () => {
  it('names the transaction in its path', async () => {
    const { getExpiryMs, production } = await startStore(await respondWithSubscription());
    await getExpiryMs(TRANSACTION_ID);
    expect(production.requests[0].path).toBe(`/inApps/v1/subscriptions/${TRANSACTION_ID}`);
  });

  it('has a token that is signed with the API key', async () => {
    const { getExpiryMs, production } = await startStore(await respondWithSubscription());
    await getExpiryMs(TRANSACTION_ID);
    const token = production.requests[0].headers.authorization.replace('Bearer ', '');
    await expect(jwtVerify(token, publicKey, { requiredClaims: ['iat', 'exp'] })).resolves.toEqual({
      protectedHeader: { alg: 'ES256', kid: 'key-id', typ: 'JWT' },
      payload: expect.objectContaining({
        iss: 'issuer-id',
        aud: 'appstoreconnect-v1',
        bid: APPLICATION_ID,
      }),
    });
  });

  it.each(['abc', '1/../2', '1?status=1'])('is not sent for the identifier %p', async (id) => {
    const { getExpiryMs, production } = await startStore(await respondWithSubscription());
    await expect(getExpiryMs(id)).rejects.toMatchObject({ code: 'invalidRequest' });
    expect(production.requests).toEqual([]);
  });
});

describe('the expiry', () => {
  const graceRenewal = { gracePeriodExpiresDate: GRACE_EXPIRY_MS };

  it.each([
    ['active', {}, EXPIRY_MS],
    ['in its grace period', { status: 4, renewal: graceRenewal }, GRACE_EXPIRY_MS],
    ['cancelled but unexpired', { renewal: { autoRenewStatus: 0 } }, EXPIRY_MS],
    ['expired', { status: 2 }, null],
    ['in billing retry', { status: 3 }, null],
    ['revoked', { status: 5 }, null],
    ['refunded', { transaction: { revocationDate: EXPIRY_MS - 1 } }, null],
    ['for another app', { bundleId: 'com.example.other' }, null],
    ['for another product', { transaction: { productId: 'com.example.gold' } }, null],
  ])('of a subscription that is %s', async (_description, subscription, expected) => {
    const { getExpiryMs } = await startStore(await respondWithSubscription(subscription));
    await expect(getExpiryMs(TRANSACTION_ID)).resolves.toBe(expected);
  });

  it('is null when neither environment knows the transaction', async () => {
    const { getExpiryMs } = await startStore(respondNotFound, respondNotFound);
    await expect(getExpiryMs(TRANSACTION_ID)).resolves.toBeNull();
  });
});

describe('the sandbox', () => {
  it.each([
    ['does not know the transaction', respondNotFound],
    ['returns 401', respondWithHtml(401)],
  ])('answers when production %s', async (_description, productionResponder) => {
    const { getExpiryMs } = await startStore(productionResponder, await respondWithSubscription());
    await expect(getExpiryMs(TRANSACTION_ID)).resolves.toBe(EXPIRY_MS);
  });

  it('is not asked when production knows the transaction', async () => {
    const { getExpiryMs, sandbox } = await startStore(await respondWithSubscription({ status: 2 }));
    await getExpiryMs(TRANSACTION_ID);
    expect(sandbox.requests).toEqual([]);
  });
});

it.each([
  ['status 500', respondWithHtml(500)],
  ['its rate limit', respondWithJson(429, { errorCode: 4290000 })],
  ['status 401 for a purchase that is not in the sandbox', respondWithHtml(401)],
  ['an unexpected body', respondWithJson(200, {})],
  ['a dropped connection', dropConnection],
  ['no response', respondNever],
])('reports an outage when production answers with %s', async (_description, responder) => {
  const { getExpiryMs } = await startStore(responder, respondNotFound, 500);
  await expect(getExpiryMs(TRANSACTION_ID)).rejects.toMatchObject({ code: 'storeUnavailable' });
});
