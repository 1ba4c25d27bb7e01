import { useRuntime } from '@context/RuntimeContext';
import {
  canAddVehicle,
  getRemainingQuota,
  hasPro,
  isVehicleReadOnly,
  type QuotaName,
} from '@lib/domain/plan';
import { hasAiConsent } from '@stores/settingsActions';

import { useNowMs, useToday } from './useClock';
import { useData } from './useData';

export function useIsPro(): boolean {
  const nowMs = useNowMs();
  return useData((state) => hasPro(state.subscription, nowMs));
}

export function useIsReadOnly(vehicleId: string): boolean {
  const nowMs = useNowMs();
  return useData((state) => isVehicleReadOnly(state, vehicleId, nowMs));
}

export function useCanAddVehicle(): boolean {
  const nowMs = useNowMs();
  return useData((state) => canAddVehicle(state, nowMs));
}

/** Returns null on Pro, which has no quota. */
export function useRemainingQuota(name: QuotaName): number | null {
  const today = useToday();
  const remainingCount = useData((state) => getRemainingQuota(state.usage, name, today));
  return useIsPro() ? null : remainingCount;
}

export function useHasAiConsent(): boolean {
  const runtime = useRuntime();
  return useData((state) => hasAiConsent(runtime, state));
}
