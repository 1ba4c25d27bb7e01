import { createFakePurchaseId } from '../../dev/fakes/purchaseId';
import { ANNUAL_SUMMARY_REQUEST } from '../support/functionRequests';
import { adminAuth, createUser, postToFunction } from './support/emulators';

const FUTURE_MS = Date.now() + 3_600_000;
const PAST_MS = Date.now() - 3_600_000;
const ACTIVE_PURCHASE_ID = createFakePurchaseId('annual', FUTURE_MS);

async function verifyPurchase(user, purchaseId, extraFields = {}) {
  const request = { store: 'apple', purchaseId, ...extraFields };
  return postToFunction('verifySubscription', await user.getIdToken(), request);
}

async function requestSummary(user, extraFields = {}) {
  const request = { ...ANNUAL_SUMMARY_REQUEST, ...extraFields };
  return postToFunction('annualSummary', await user.getIdToken(true), request);
}

async function getProClaim(user) {
  return (await user.getIdTokenResult(true)).claims.proExpiresAtMs;
}

describe('the Pro claim', () => {
  it('appears only after the verifier confirms a purchase', async () => {
    const user = await createUser();
    expect(await getProClaim(user)).toBeUndefined();
    await verifyPurchase(user, ACTIVE_PURCHASE_ID);
    expect(await getProClaim(user)).toBe(FUTURE_MS);
  });

  it('is not written for a purchase that the store does not know', async () => {
    const user = await createUser();
    expect((await verifyPurchase(user, '12345')).body).toEqual({ proExpiresAtMs: null });
    expect(await getProClaim(user)).toBeUndefined();
  });

  it('is cleared when the purchase has expired', async () => {
    const user = await createUser();
    await verifyPurchase(user, ACTIVE_PURCHASE_ID);
    await verifyPurchase(user, createFakePurchaseId('annual', PAST_MS));
    expect(await getProClaim(user)).toBeUndefined();
  });

  it.each([{ proExpiresAtMs: FUTURE_MS }, { isPro: true }])(
    'is not written for the request fields %j',
    async (extraFields) => {
      const user = await createUser();
      expect((await verifyPurchase(user, '12345', extraFields)).status).toBe(400);
      expect(await getProClaim(user)).toBeUndefined();
    },
  );

  it('cannot be written for another user', async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    await verifyPurchase(user, ACTIVE_PURCHASE_ID, { uid: otherUser.uid });
    expect(await getProClaim(otherUser)).toBeUndefined();
  });
});

describe('annualSummary', () => {
  it('answers a free installation with 403', async () => {
    expect(await requestSummary(await createUser())).toMatchObject({
      status: 403,
      body: { code: 'proRequired' },
    });
  });

  it('answers a Pro installation with a narrative', async () => {
    const user = await createUser();
    await verifyPurchase(user, ACTIVE_PURCHASE_ID);
    expect(await requestSummary(user)).toEqual({
      status: 200,
      body: { narrative: expect.stringContaining('12,400 miles') },
    });
  });

  it('answers a claim that is past its expiry with 403', async () => {
    const user = await createUser();
    await adminAuth.setCustomUserClaims(user.uid, { proExpiresAtMs: PAST_MS });
    expect((await requestSummary(user)).status).toBe(403);
  });

  it('ignores a request that declares itself Pro', async () => {
    const extraFields = { isPro: true, proExpiresAtMs: FUTURE_MS };
    expect((await requestSummary(await createUser(), extraFields)).status).toBe(403);
  });
});
