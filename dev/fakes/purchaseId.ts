import type { PlanId } from '@contracts/verifySubscription';

const PURCHASE_ID_PATTERN = /^fake\.(?:monthly|annual)\.(\d+)$/;

/** The fake store keeps no database, so a purchase identifier carries its own plan and expiry. */
export function createFakePurchaseId(planId: PlanId, expiresAtMs: number): string {
  return `fake.${planId}.${expiresAtMs}`;
}

/** Returns null for an identifier that the fake store did not issue. */
export function parseFakePurchaseExpiryMs(purchaseId: string): number | null {
  const match = PURCHASE_ID_PATTERN.exec(purchaseId);
  return match ? Number(match[1]) : null;
}
