import { PRODUCT_IDS } from '@contracts/verifySubscription';

import {
  dropConnection,
  respondWithHtml,
  respondWithJson,
  startLoopbackServer,
} from '../../../tests/support/loopbackServer';
import { createGoogleVerifier } from './googleVerifier';

const PURCHASE_TOKEN = 'abcdefgh.AO-J1Oz_123';
const EXPIRY_TIME = '2027-06-01T00:00:00.123Z';
const LINE_ITEM = { productId: PRODUCT_IDS.monthly, expiryTime: EXPIRY_TIME };

function respondWithSubscription(state = 'ACTIVE', lineItems = [LINE_ITEM]) {
  return respondWithJson(200, { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems });
}

async function startStore(responder) {
  const { url, requests } = await startLoopbackServer(responder);
  const verifier = createGoogleVerifier({
    baseUrl: url,
    getAccessToken: async () => 'access-token',
  });
  return { getExpiryMs: verifier.getExpiryMs, requests };
}

describe('the request', () => {
  it('names this app and the purchase, and has the access token', async () => {
    const { getExpiryMs, requests } = await startStore(respondWithSubscription());
    await getExpiryMs(PURCHASE_TOKEN);
    expect(requests).toMatchObject([
      {
        path: `/androidpublisher/v3/applications/com.milewright.app/purchases/subscriptionsv2/tokens/${PURCHASE_TOKEN}`,
        headers: { authorization: 'Bearer access-token' },
      },
    ]);
  });

  it.each(['..', 'a/b', 'a?b', 'a b'])('is not sent for the token %p', async (token) => {
    const { getExpiryMs, requests } = await startStore(respondWithSubscription());
    await expect(getExpiryMs(token)).rejects.toMatchObject({ code: 'invalidRequest' });
    expect(requests).toEqual([]);
  });
});

describe('the expiry', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('is returned in state %s', async (state) => {
    const { getExpiryMs } = await startStore(respondWithSubscription(state));
    await expect(getExpiryMs(PURCHASE_TOKEN)).resolves.toBe(Date.parse(EXPIRY_TIME));
  });

  // Google Play reports a revoked purchase as EXPIRED.
  it.each(['EXPIRED', 'ON_HOLD', 'PAUSED', 'PENDING', 'PENDING_PURCHASE_CANCELED', 'UNSPECIFIED'])(
    'is null in state %s',
    async (state) => {
      const { getExpiryMs } = await startStore(respondWithSubscription(state));
      await expect(getExpiryMs(PURCHASE_TOKEN)).resolves.toBeNull();
    },
  );

  it('is null for another product', async () => {
    const lineItems = [{ ...LINE_ITEM, productId: 'com.example.gold' }];
    const { getExpiryMs } = await startStore(respondWithSubscription('ACTIVE', lineItems));
    await expect(getExpiryMs(PURCHASE_TOKEN)).resolves.toBeNull();
  });

  it('ignores a line item that has not started', async () => {
    const lineItems = [LINE_ITEM, { productId: PRODUCT_IDS.annual }];
    const { getExpiryMs } = await startStore(respondWithSubscription('ACTIVE', lineItems));
    await expect(getExpiryMs(PURCHASE_TOKEN)).resolves.toBe(Date.parse(EXPIRY_TIME));
  });

  it.each([
    ['belongs to another app', 400],
    ['is unknown', 404],
    ['expired long ago', 410],
  ])('is null for a token that %s', async (_description, status) => {
    const { getExpiryMs } = await startStore(respondWithJson(status, { error: { code: status } }));
    await expect(getExpiryMs(PURCHASE_TOKEN)).resolves.toBeNull();
  });
});

it.each([
  ['status 401', respondWithJson(401, {})],
  ['status 403', respondWithJson(403, {})],
  ['status 503', respondWithHtml(503)],
  ['an unexpected body', respondWithHtml(200)],
  ['a dropped connection', dropConnection],
])('reports an outage on %s', async (_description, responder) => {
  const { getExpiryMs } = await startStore(responder);
  await expect(getExpiryMs(PURCHASE_TOKEN)).rejects.toMatchObject({ code: 'storeUnavailable' });
});
