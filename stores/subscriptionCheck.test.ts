import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { buildVehicle } from '../dev/builders';
import { createFakePurchaseId } from '../dev/fakes/purchaseId';
import { createFakeServices } from '../dev/fakes/services';
import { writeSeed } from '../dev/scenarios/seed';
import { loadData } from './loadData';
import { createRuntime } from './runtime';
import { chooseFreeVehicle, purchasePlan } from './subscriptionActions';
import { confirmPurchase, reverifySubscription, syncSubscription } from './subscriptionCheck';

const NOW_MS = Date.UTC(2026, 11, 18, 18);
const EXPIRY_MS = NOW_MS + 30 * millisecondsInDay;
const activePurchase = { store: 'google', purchaseId: createFakePurchaseId('monthly', EXPIRY_MS) };
const endedPurchase = { store: 'google', purchaseId: createFakePurchaseId('monthly', 0) };
const vehicles = ['first', 'second', 'third'].map((id) => buildVehicle({ id }));

async function createSubject(subscription = {}) {
  const services = createFakeServices();
  await writeSeed(services, { vehicles, subscription });
  const runtime = createRuntime(services);
  await loadData(runtime);
  const getSubscription = () => runtime.dataStore.getState().subscription;
  return { ...services, runtime, getSubscription };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('finishing a purchase', () => {
  it('follows the confirmation', async () => {
    const { runtime, billing } = await createSubject();
    await confirmPurchase(runtime, activePurchase);
    expect(billing.finishedPurchases).toEqual([activePurchase]);
  });

  it('waits while the server cannot be reached', async () => {
    const { runtime, billing, subscriptionClient } = await createSubject();
    subscriptionClient.failure = 'offline';
    await confirmPurchase(runtime, activePurchase);
    expect(billing.finishedPurchases).toEqual([]);
  });

  it('waits while the confirmation cannot be stored', async () => {
    const { runtime, billing, keyValueStore } = await createSubject();
    keyValueStore.shouldFailWrite = () => true;
    expect(await confirmPurchase(runtime, activePurchase)).toBe('unconfirmed');
    expect(billing.finishedPurchases).toEqual([]);
  });

  it('is repeated by the next check after a failure', async () => {
    const { runtime, billing } = await createSubject();
    billing.isAvailable = false;
    expect(await confirmPurchase(runtime, activePurchase)).toBe('active');
    billing.isAvailable = true;
    await reverifySubscription(runtime);
    expect(billing.finishedPurchases).toEqual([activePurchase]);
  });

  it('is skipped for a rejected Google purchase, so that Google refunds it', async () => {
    const { runtime, billing } = await createSubject();
    await confirmPurchase(runtime, endedPurchase);
    expect(billing.finishedPurchases).toEqual([]);
  });

  it('is done for an ended Apple purchase, so that Apple stops redelivering it', async () => {
    const { runtime, billing } = await createSubject();
    await confirmPurchase(runtime, { ...endedPurchase, store: 'apple' });
    expect(billing.finishedPurchases).toHaveLength(1);
  });
});

describe('a check of a confirmed purchase that the store no longer lists', () => {
  const refunded = { proExpiresAtMs: EXPIRY_MS, confirmedPurchase: endedPurchase };

  it('ends Pro at once when the server says no', async () => {
    const { runtime, getSubscription } = await createSubject(refunded);
    expect(await syncSubscription(runtime)).toBe('inactive');
    expect(getSubscription().proExpiresAtMs).toBeNull();
  });

  it('is not repeated after the server has said no', async () => {
    const { runtime, subscriptionClient } = await createSubject(refunded);
    await reverifySubscription(runtime);
    await reverifySubscription(runtime);
    expect(subscriptionClient.requests).toHaveLength(1);
  });

  it.each(['offline', 'timeout', 'busy', 'unreadable'])(
    'changes nothing after the failure %s',
    async (failure) => {
      const { runtime, subscriptionClient, getSubscription } = await createSubject(refunded);
      const expectedSubscription = getSubscription();
      subscriptionClient.failure = failure;
      expect(await syncSubscription(runtime)).toBe('unconfirmed');
      expect(getSubscription()).toEqual(expectedSubscription);
    },
  );

  it('stores the expiry of a renewal', async () => {
    const { runtime, getSubscription } = await createSubject({
      proExpiresAtMs: NOW_MS - 1,
      confirmedPurchase: activePurchase,
    });
    await syncSubscription(runtime);
    expect(getSubscription().proExpiresAtMs).toBe(EXPIRY_MS);
  });

  it('cannot undo a purchase made while it was running', async () => {
    const { runtime, subscriptionClient, getSubscription } = await createSubject(refunded);
    subscriptionClient.verifySubscription = async ({ purchaseId }) => {
      if (purchaseId !== endedPurchase.purchaseId) {
        return { ok: true, value: { proExpiresAtMs: EXPIRY_MS } };
      }
      await new Promise((resolve) => setTimeout(resolve, 5_000));
      return { ok: true, value: { proExpiresAtMs: null } };
    };
    const slowCheck = syncSubscription(runtime);
    await jest.advanceTimersByTimeAsync(1_000);
    const purchase = purchasePlan(runtime, 'monthly');
    await jest.advanceTimersByTimeAsync(5_000);
    await Promise.all([slowCheck, purchase]);
    expect(getSubscription().proExpiresAtMs).toBe(EXPIRY_MS);
  });
});

describe('the age of the last answer', () => {
  it.each([
    [millisecondsInHour - 1, 1],
    [millisecondsInHour, 2],
  ])('of %d ms leads to %d requests in all', async (ageMs, expectedCount) => {
    const { runtime, subscriptionClient } = await createSubject();
    await confirmPurchase(runtime, activePurchase);
    jest.setSystemTime(NOW_MS + ageMs);
    await syncSubscription(runtime);
    expect(subscriptionClient.requests).toHaveLength(expectedCount);
  });

  it('does not delay reverifySubscription', async () => {
    const { runtime, subscriptionClient } = await createSubject();
    await confirmPurchase(runtime, activePurchase);
    await reverifySubscription(runtime);
    expect(subscriptionClient.requests).toHaveLength(2);
  });
});

describe('the choice of the editable vehicle', () => {
  it('is refused a second time', async () => {
    const { runtime } = await createSubject();
    await chooseFreeVehicle(runtime, 'second');
    await expect(chooseFreeVehicle(runtime, 'third')).rejects.toThrow('already chosen');
  });

  it('is reset when Pro is confirmed', async () => {
    const { runtime, getSubscription } = await createSubject({ chosenVehicleId: 'second' });
    await confirmPurchase(runtime, activePurchase);
    expect(getSubscription().chosenVehicleId).toBeNull();
  });

  it('is kept when the server says no', async () => {
    const { runtime, getSubscription } = await createSubject({ chosenVehicleId: 'second' });
    await confirmPurchase(runtime, endedPurchase);
    expect(getSubscription().chosenVehicleId).toBe('second');
  });
});
