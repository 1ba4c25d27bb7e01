import type { VerifySubscriptionRequest } from '@contracts/verifySubscription';

export interface StoreVerifier {
  /**
   * Returns when the purchase's Pro entitlement ends, or null if it grants none. Throws a
   * `FunctionError` if `purchaseId` is malformed or the store gives no definite answer.
   */
  getExpiryMs: (purchaseId: string) => Promise<number | null>;
}

export type StoreVerifiers = Record<VerifySubscriptionRequest['store'], StoreVerifier>;
