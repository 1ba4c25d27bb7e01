import { Linking } from 'react-native';

import { type PlanId, PRODUCT_IDS } from '@contracts/verifySubscription';
import type { Billing, PurchaseResult, StorePurchase } from '@lib/services/Billing';

import {
  loadStoreBillingModule,
  type NativePurchase,
} from '../../modules/store-billing/src/StoreBillingModule';

const STORES = {
  apple: { name: 'the App Store', managementUrl: 'https://apps.apple.com/account/subscriptions' },
  google: {
    name: 'Google Play',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
  },
};
const PLAN_IDS: PlanId[] = ['annual', 'monthly'];
const PRO_PRODUCT_IDS: string[] = PLAN_IDS.map((planId) => PRODUCT_IDS[planId]);

export function createBilling(nativeModule = loadStoreBillingModule()): Billing {
  const { store } = nativeModule;

  function toPurchaseResult({ purchaseId, isPending }: NativePurchase): PurchaseResult {
    return isPending
      ? { status: 'pending' }
      : { status: 'purchased', purchase: { store, purchaseId } };
  }

  async function findProPurchase(): Promise<NativePurchase | undefined> {
    const purchases = await nativeModule.getPurchases();
    const proPurchases = purchases.filter(({ productId }) => PRO_PRODUCT_IDS.includes(productId));
    return proPurchases.find(({ isPending }) => !isPending) ?? proPurchases[0];
  }

  async function getStatus(): Promise<StorePurchase | null> {
    const purchase = await findProPurchase();
    return purchase && !purchase.isPending ? { store, purchaseId: purchase.purchaseId } : null;
  }

  return {
    storeName: STORES[store].name,
    getStatus,

    async getOffers() {
      const products = await nativeModule.getProducts(PRO_PRODUCT_IDS);
      const offers = PLAN_IDS.flatMap((planId) =>
        products
          .filter(({ productId }) => productId === PRODUCT_IDS[planId])
          .map(({ displayPrice, price }) => ({ planId, displayPrice, price })),
      );
      if (offers.length === 0) {
        throw new Error(`The store lists none of productIds ${PRO_PRODUCT_IDS.join(', ')}`);
      }
      return offers;
    },

    async purchase(planId) {
      // Google Play would sell the second plan beside the first and bill both.
      const existingPurchase = await findProPurchase();
      if (existingPurchase) return toPurchaseResult(existingPurchase);

      const result = await nativeModule.purchase(PRODUCT_IDS[planId]);
      return result.outcome === 'success'
        ? toPurchaseResult(result.purchase)
        : { status: result.outcome };
    },

    async restore() {
      await nativeModule.syncPurchases();
      return getStatus();
    },

    finishPurchase: ({ purchaseId }) => nativeModule.finishPurchase(purchaseId),

    addChangeListener(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },

    async openManagementPage() {
      await Linking.openURL(STORES[store].managementUrl);
    },
  };
}
