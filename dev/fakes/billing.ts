import { addMonths } from 'date-fns/addMonths';

import type { PlanId } from '@contracts/verifySubscription';
import type { Billing, Offer, StorePurchase } from '@lib/services/Billing';

import { createFakePurchaseId } from './purchaseId';

const OFFERS: Offer[] = [
  { planId: 'annual', displayPrice: '$29.99', price: 29.99 },
  { planId: 'monthly', displayPrice: '$3.99', price: 3.99 },
];
const PERIOD_MONTHS: Record<PlanId, number> = { annual: 12, monthly: 1 };

export type FakePurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface FakeBilling extends Billing {
  /** When false, every request to the store rejects. */
  isAvailable: boolean;
  purchaseOutcome: FakePurchaseOutcome;
  /** A subscription bought on another phone, which only `restore` finds. */
  restorablePlanId: PlanId | null;
  /** While set, `getOffers` and `purchase` wait for it. */
  responseDelay: Promise<void> | null;
  finishedPurchases: StorePurchase[];
  managementPageOpenCount: number;
  /** Starts a subscription outside the app, as an approved pending payment does. */
  subscribe(planId?: PlanId): void;
  /** Ends the subscription, as an expiry or a refund does. */
  lapse(): void;
  /** Returns to a store account that never subscribed, with no change event. */
  clearPurchase(): void;
}

function createPurchase(planId: PlanId, expiresAtMs: number): StorePurchase {
  return { store: 'apple', purchaseId: createFakePurchaseId(planId, expiresAtMs) };
}

function createActivePurchase(planId: PlanId): StorePurchase {
  return createPurchase(planId, addMonths(Date.now(), PERIOD_MONTHS[planId]).getTime());
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();
  let currentPurchase: StorePurchase | null = null;

  function assertAvailable() {
    if (!billing.isAvailable) throw new Error('The fake store has isAvailable set to false');
  }

  function replacePurchase(purchase: StorePurchase) {
    currentPurchase = purchase;
    listeners.forEach((listener) => listener());
  }

  const billing: FakeBilling = {
    storeName: 'the App Store',
    isAvailable: true,
    purchaseOutcome: 'purchased',
    restorablePlanId: null,
    responseDelay: null,
    finishedPurchases: [],
    managementPageOpenCount: 0,

    subscribe: (planId = 'annual') => replacePurchase(createActivePurchase(planId)),
    // The fake verifier reads the expiry from the identifier, so a lapse is an expired one.
    lapse: () => replacePurchase(createPurchase('monthly', 0)),
    clearPurchase() {
      currentPurchase = null;
    },

    async getOffers() {
      await billing.responseDelay;
      assertAvailable();
      return OFFERS;
    },

    async purchase(planId) {
      await billing.responseDelay;
      assertAvailable();
      const status = billing.purchaseOutcome;
      if (status === 'failed') throw new Error(`The fake store declined planId ${planId}`);
      if (status !== 'purchased') return { status };
      currentPurchase = createActivePurchase(planId);
      return { status, purchase: currentPurchase };
    },

    async restore() {
      assertAvailable();
      if (billing.restorablePlanId)
        currentPurchase = createActivePurchase(billing.restorablePlanId);
      return currentPurchase;
    },

    async getStatus() {
      assertAvailable();
      return currentPurchase;
    },

    async finishPurchase(purchase) {
      assertAvailable();
      billing.finishedPurchases.push(purchase);
    },

    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async openManagementPage() {
      billing.managementPageOpenCount += 1;
    },
  };
  return billing;
}
