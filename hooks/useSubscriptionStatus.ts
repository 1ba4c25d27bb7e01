import { useStore } from 'zustand';

import { useRuntime } from '@context/RuntimeContext';
import { canChooseFreeVehicle } from '@lib/domain/subscription';

import { useNowMs } from './useClock';
import { useData } from './useData';
import { useIsPro } from './usePlan';

export type SubscriptionStatus =
  | { name: 'active'; expiresAtMs: number }
  /** Past the cached expiry, with no answer from the server yet. */
  | { name: 'renewalUnconfirmed' }
  | { name: 'purchaseUnconfirmed' }
  | { name: 'paymentPending' }
  | { name: 'free' };

export function useSubscriptionStatus(): SubscriptionStatus {
  const { proExpiresAtMs, unconfirmedPurchase } = useData((state) => state.subscription);
  const isPaymentPending = useStore(useRuntime().purchaseStore, (state) => state.isPaymentPending);
  const isPro = useIsPro();
  const nowMs = useNowMs();

  if (proExpiresAtMs !== null && nowMs <= proExpiresAtMs) {
    return { name: 'active', expiresAtMs: proExpiresAtMs };
  }
  if (isPro) return { name: 'renewalUnconfirmed' };
  if (unconfirmedPurchase) return { name: 'purchaseUnconfirmed' };
  return { name: isPaymentPending ? 'paymentPending' : 'free' };
}

export function useCanChooseFreeVehicle(): boolean {
  const nowMs = useNowMs();
  return useData((state) => canChooseFreeVehicle(state, nowMs));
}
