import type { Settings, Subscription } from '@lib/domain/records/documents';

import { commitChange } from './commitChange';
import type { AppRuntime } from './runtime';

export function updateSettings(runtime: AppRuntime, fields: Partial<Settings>): Promise<void> {
  return commitChange(runtime, ({ settings }) => ({
    documents: { settings: { ...settings, ...fields } },
  }));
}

export function updateSubscription(runtime: AppRuntime, fields: Partial<Subscription>) {
  return commitChange(runtime, ({ subscription }) => ({
    documents: { subscription: { ...subscription, ...fields } },
  }));
}

/** Consent names a provider, so it does not carry over to another one. */
export function hasAiConsent(runtime: AppRuntime, state = runtime.dataStore.getState()) {
  return state.settings.aiConsentProvider === runtime.services.aiClient.providerName;
}

export function setAiConsent(runtime: AppRuntime, isGranted: boolean): Promise<void> {
  const aiConsentProvider = isGranted ? runtime.services.aiClient.providerName : null;
  return updateSettings(runtime, { aiConsentProvider });
}
