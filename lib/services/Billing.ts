import type { PlanId, VerifySubscriptionRequest } from '@contracts/verifySubscription';

export interface Offer {
  planId: PlanId;
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: VerifySubscriptionRequest }
  | { status: 'pending' | 'cancelled' | 'failed' };

export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<VerifySubscriptionRequest | null>;
  getStatus(): Promise<VerifySubscriptionRequest | null>;
}
