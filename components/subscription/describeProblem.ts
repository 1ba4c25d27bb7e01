import type { PurchaseOutcome } from '@stores/subscriptionActions';

/** Returns the message for an outcome that left the user without Pro, or null if it needs none. */
export function describeProblem(outcome: PurchaseOutcome, storeName: string): string | null {
  switch (outcome) {
    case 'purchaseFailed':
      return `The purchase didn't go through. Check your payment method in ${storeName} and try again.`;
    case 'restoreFailed':
      return `Couldn't restore. Check your connection and that you're signed in to ${storeName}.`;
    case 'inactive':
      return `No active subscription was found for your account in ${storeName}.`;
    case 'unconfirmed':
      return "Couldn't confirm your subscription. Check your connection and try again.";
    case 'active':
    case 'pending':
    case 'cancelled':
      return null;
  }
}
