import type { PlanId, VerifySubscriptionRequest } from '@contracts/verifySubscription';

export interface Offer {
  planId: PlanId;
  /** The full billed price, formatted by the store in the user's currency. */
  displayPrice: string;
  /** The same price as a number, only for comparing plans. */
  price: number;
}

/** Identifies a subscription to the server. It grants nothing until the server confirms it. */
export type StorePurchase = VerifySubscriptionRequest;

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** The store is waiting for a payment or a parent's approval. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The phone's app store. Every promise rejects when the store is unavailable or refuses. */
export interface Billing {
  /** The store's name inside a sentence: "the App Store" or "Google Play". */
  storeName: string;
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Like `getStatus`, after a refresh that may ask the user to sign in to the store. */
  restore(): Promise<StorePurchase | null>;
  /** Returns the subscription that the store lists for this user, without any prompt. */
  getStatus(): Promise<StorePurchase | null>;
  /** Tells the store that `purchase` was delivered. Repeating the call is harmless. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports changes outside `purchase`, such as a renewal. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
  /** Opens the store's page for changing or cancelling a subscription. */
  openManagementPage(): Promise<void>;
}
