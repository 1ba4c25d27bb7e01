import type { AiFailure } from '@lib/domain/aiFailure';
import { getToday } from '@lib/domain/calendarDate';
import { getRemainingQuota, hasPro, isVehicleReadOnly, type QuotaName } from '@lib/domain/plan';
import type { AiClient } from '@lib/services/AiClient';
import type { CallResult } from '@lib/services/functionCall';

import type { AppRuntime } from './runtime';
import { hasAiConsent } from './settingsActions';

export type AiResult<Value> = { ok: true; value: Value } | { ok: false; failure: AiFailure };

interface AiRequestScope {
  vehicleId: string;
  /** Omit for a feature that only Pro has. */
  quotaName?: QuotaName;
}

function findRefusal(
  runtime: AppRuntime,
  { vehicleId, quotaName }: AiRequestScope,
): AiFailure | null {
  const state = runtime.dataStore.getState();
  if (!hasAiConsent(runtime, state)) return 'consentOff';
  if (hasPro(state.subscription, Date.now())) return null;
  if (!quotaName) return 'proRequired';
  if (isVehicleReadOnly(state, vehicleId, Date.now())) return 'readOnly';
  return getRemainingQuota(state.usage, quotaName, getToday()) === 0 ? 'quotaUsed' : null;
}

/**
 * Makes `call` only if consent and the plan allow it. It counts nothing: the caller records the
 * usage in the same change that stores the answer.
 */
export async function requestAi<Value>(
  runtime: AppRuntime,
  scope: AiRequestScope,
  call: (aiClient: AiClient) => Promise<CallResult<Value>>,
): Promise<AiResult<Value>> {
  const refusal = findRefusal(runtime, scope);
  return refusal ? { ok: false, failure: refusal } : call(runtime.services.aiClient);
}
