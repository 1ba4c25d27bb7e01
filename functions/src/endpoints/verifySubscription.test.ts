import { FunctionError } from '../FunctionError';
import { verifySubscription } from './verifySubscription';

const REQUEST = { store: 'google', purchaseId: 'token' };

it('asks the store that the request names', async () => {
  const expiresAtMs = Date.now() + 60_000;
  const verifiers = {
    apple: { getExpiryMs: async () => null },
    google: { getExpiryMs: async () => expiresAtMs },
  };
  const result = verifySubscription(verifiers, { setProClaim: jest.fn() }, 'uid', REQUEST);
  await expect(result).resolves.toEqual({ proExpiresAtMs: expiresAtMs });
});

it('leaves the claim unchanged during a store outage', async () => {
  const outage = new FunctionError('storeUnavailable', 'Google Play returned status 503.');
  const verifiers = { google: { getExpiryMs: () => Promise.reject(outage) } };
  const setProClaim = jest.fn();
  await expect(verifySubscription(verifiers, { setProClaim }, 'uid', REQUEST)).rejects.toBe(outage);
  expect(setProClaim).not.toHaveBeenCalled();
});
