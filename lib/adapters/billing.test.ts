import { Linking } from 'react-native';

import { PRODUCT_IDS } from '@contracts/verifySubscription';

import { createBilling } from './billing';

const monthlyProduct = { productId: PRODUCT_IDS.monthly, displayPrice: '3,99 €', price: 3.99 };
const annualProduct = { productId: PRODUCT_IDS.annual, displayPrice: '29,99 €', price: 29.99 };
const paidPurchase = { productId: PRODUCT_IDS.monthly, purchaseId: 'paid', isPending: false };
const unpaidPurchase = { productId: PRODUCT_IDS.annual, purchaseId: 'unpaid', isPending: true };

function createSubject({ store = 'google', products = [], purchases = [], result } = {}) {
  const listeners = new Set();
  const nativeModule = {
    store,
    getProducts: jest.fn(async () => products),
    purchase: jest.fn(async () => result),
    getPurchases: jest.fn(async () => purchases),
    syncPurchases: jest.fn(async () => {}),
    finishPurchase: jest.fn(async () => {}),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const emitChange = () => listeners.forEach((listener) => listener());
  return { billing: createBilling(nativeModule), nativeModule, emitChange };
}

describe('getOffers', () => {
  it("returns the store's prices with the annual plan first", async () => {
    const { billing } = createSubject({ products: [monthlyProduct, annualProduct] });
    expect(await billing.getOffers()).toEqual([
      { planId: 'annual', displayPrice: '29,99 €', price: 29.99 },
      { planId: 'monthly', displayPrice: '3,99 €', price: 3.99 },
    ]);
  });

  it('omits a plan that the store does not list', async () => {
    const { billing } = createSubject({ products: [monthlyProduct] });
    expect(await billing.getOffers()).toMatchObject([{ planId: 'monthly' }]);
  });

  it('rejects when the store lists no plan', async () => {
    await expect(createSubject().billing.getOffers()).rejects.toThrow(PRODUCT_IDS.annual);
  });
});

describe('purchase', () => {
  it("requests the plan's product", async () => {
    const { billing, nativeModule } = createSubject({ result: { outcome: 'cancelled' } });
    await billing.purchase('annual');
    expect(nativeModule.purchase).toHaveBeenCalledWith(PRODUCT_IDS.annual);
  });

  it.each(['apple', 'google'])('identifies a completed %s purchase', async (store) => {
    const result = { outcome: 'success', purchase: paidPurchase };
    expect(await createSubject({ store, result }).billing.purchase('monthly')).toEqual({
      status: 'purchased',
      purchase: { store, purchaseId: 'paid' },
    });
  });

  it.each(['pending', 'cancelled'])('reports the outcome %s', async (outcome) => {
    const { billing } = createSubject({ result: { outcome } });
    expect(await billing.purchase('monthly')).toEqual({ status: outcome });
  });

  it('reports an unpaid Google Play purchase as pending', async () => {
    const { billing } = createSubject({ result: { outcome: 'success', purchase: unpaidPurchase } });
    expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
  });

  it('rejects when the store refuses', async () => {
    const { billing, nativeModule } = createSubject();
    nativeModule.purchase.mockRejectedValue(new Error('responseCode 3'));
    await expect(billing.purchase('annual')).rejects.toThrow('responseCode 3');
  });

  it('does not finish the purchase before the server has seen it', async () => {
    const result = { outcome: 'success', purchase: paidPurchase };
    const { billing, nativeModule } = createSubject({ result });
    await billing.purchase('monthly');
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('returns an existing subscription instead of selling a second one', async () => {
    const { billing, nativeModule } = createSubject({ purchases: [paidPurchase] });
    expect(await billing.purchase('annual')).toMatchObject({ purchase: { purchaseId: 'paid' } });
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  it('sells nothing while another payment is pending', async () => {
    const { billing, nativeModule } = createSubject({ purchases: [unpaidPurchase] });
    expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });
});

describe('getStatus', () => {
  it('prefers a paid purchase to a pending one', async () => {
    const { billing } = createSubject({ purchases: [unpaidPurchase, paidPurchase] });
    expect(await billing.getStatus()).toEqual({ store: 'google', purchaseId: 'paid' });
  });

  it('ignores a pending purchase', async () => {
    expect(await createSubject({ purchases: [unpaidPurchase] }).billing.getStatus()).toBeNull();
  });

  it('ignores other products', async () => {
    const { billing } = createSubject({ purchases: [{ ...paidPurchase, productId: 'other' }] });
    expect(await billing.getStatus()).toBeNull();
  });

  it('does not run the refresh that prompts for credentials', async () => {
    const { billing, nativeModule } = createSubject();
    await billing.getStatus();
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

it('restores a purchase that appears only after the refresh', async () => {
  const purchases = [];
  const { billing, nativeModule } = createSubject({ store: 'apple', purchases });
  nativeModule.syncPurchases.mockImplementation(async () => purchases.push(paidPurchase));
  expect(await billing.restore()).toEqual({ store: 'apple', purchaseId: 'paid' });
});

it('finishes a purchase by its identifier', async () => {
  const { billing, nativeModule } = createSubject();
  await billing.finishPurchase({ store: 'google', purchaseId: 'paid' });
  expect(nativeModule.finishPurchase).toHaveBeenCalledWith('paid');
});

it('reports store changes until the listener is removed', () => {
  const { billing, emitChange } = createSubject();
  const listener = jest.fn();
  const removeListener = billing.addChangeListener(listener);
  emitChange();
  removeListener();
  emitChange();
  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['apple', 'https://apps.apple.com/account/subscriptions'],
  ['google', 'https://play.google.com/store/account/subscriptions'],
])("opens %s's subscription page", async (store, expectedUrl) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await createSubject({ store }).billing.openManagementPage();
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
