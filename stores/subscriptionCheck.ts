// Keeps the cached Pro status in line with the server, which alone decides it.
import { millisecondsInHour } from 'date-fns/constants';

import { hasPro } from '@lib/domain/plan';
import type { StorePurchase } from '@lib/services/Billing';

import type { AppRuntime } from './runtime';
import { updateSubscription } from './settingsActions';

/** The camera and the share sheet also cause foreground events, and need no new answer. */
const ANSWER_MAX_AGE_MS = millisecondsInHour;

/** `unconfirmed` means that the check failed and the status is unchanged. */
export type CheckOutcome = 'active' | 'inactive' | 'unconfirmed';

async function applyAnswer(
  runtime: AppRuntime,
  purchase: StorePurchase,
  proExpiresAtMs: number | null,
): Promise<void> {
  const isActive = proExpiresAtMs !== null;
  await updateSubscription(runtime, {
    proExpiresAtMs,
    confirmedPurchase: isActive ? purchase : null,
    unconfirmedPurchase: null,
    ...(isActive && { chosenVehicleId: null }),
  });
  runtime.purchaseStore.setState({
    lastAnswer: { purchaseId: purchase.purchaseId, receivedAtMs: Date.now() },
    isPaymentPending: false,
  });

  // Google refunds a purchase that is never acknowledged, which is right for a rejected one.
  // Apple only redelivers an unfinished transaction. After a failure the next check tries again.
  if (isActive || purchase.store === 'apple') {
    await Promise.allSettled([runtime.services.billing.finishPurchase(purchase)]);
  }
}

async function verifyPurchase(runtime: AppRuntime, purchase: StorePurchase): Promise<CheckOutcome> {
  const result = await runtime.services.subscriptionClient.verifySubscription(purchase);
  if (!result.ok) return 'unconfirmed';
  await applyAnswer(runtime, purchase, result.value.proExpiresAtMs);
  return result.value.proExpiresAtMs === null ? 'inactive' : 'active';
}

/** Stores a purchase that the user has paid for but cannot use yet, before asking the server. */
async function verifyListedPurchase(runtime: AppRuntime, purchase: StorePurchase) {
  if (!hasPro(runtime.dataStore.getState().subscription, Date.now())) {
    await updateSubscription(runtime, { unconfirmedPurchase: purchase });
  }
  return verifyPurchase(runtime, purchase);
}

async function verifyKnownPurchase(runtime: AppRuntime, maxAgeMs: number): Promise<CheckOutcome> {
  const listedPurchase = await runtime.services.billing.getStatus().catch(() => null);
  const { subscription } = runtime.dataStore.getState();
  const purchase =
    listedPurchase ?? subscription.unconfirmedPurchase ?? subscription.confirmedPurchase;
  if (!purchase) return 'inactive';

  const { lastAnswer } = runtime.purchaseStore.getState();
  const isAnswerFresh =
    subscription.unconfirmedPurchase === null &&
    lastAnswer?.purchaseId === purchase.purchaseId &&
    Date.now() - lastAnswer.receivedAtMs < maxAgeMs;
  if (isAnswerFresh) return subscription.proExpiresAtMs === null ? 'inactive' : 'active';

  return listedPurchase
    ? verifyListedPurchase(runtime, purchase)
    : verifyPurchase(runtime, purchase);
}

/** A failed write leaves the status unchanged, exactly as a failed request does. */
function runCheck(runtime: AppRuntime, check: () => Promise<CheckOutcome>): Promise<CheckOutcome> {
  const { checkMutex } = runtime.purchaseStore.getState();
  return checkMutex.runExclusive(check).catch(() => 'unconfirmed');
}

/** Has the server confirm a purchase that the store has just completed or restored. */
export function confirmPurchase(runtime: AppRuntime, purchase: StorePurchase) {
  return runCheck(runtime, () => verifyListedPurchase(runtime, purchase));
}

/** Asks the server again, which also rewrites its Pro claim. Without a purchase it sends nothing. */
export function reverifySubscription(runtime: AppRuntime): Promise<CheckOutcome> {
  return runCheck(runtime, () => verifyKnownPurchase(runtime, 0));
}

/** Like `reverifySubscription`, unless the server has recently answered about the same purchase. */
export function syncSubscription(runtime: AppRuntime): Promise<CheckOutcome> {
  return runCheck(runtime, () => verifyKnownPurchase(runtime, ANSWER_MAX_AGE_MS));
}
