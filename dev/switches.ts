import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeServices } from './fakes/services';

/** The conditions that the dev menu and the preview's URL parameters can simulate. */
export const switchesSchema = z.object({
  /** With `fake`, AI and subscription calls are answered in process and need no emulator. */
  backend: z.enum(['emulators', 'fake']).default('emulators'),
  calls: z
    .enum(['normal', 'offline', 'timeout', 'unreadable', 'unusablePhoto', 'busy'])
    .default('normal'),
  permissions: z.enum(['granted', 'denied']).default('granted'),
  purchase: z.enum(['purchased', 'pending', 'cancelled', 'failed']).default('purchased'),
});
export const SWITCH_NAMES = switchesSchema.keyof().options;

export type Switches = z.infer<typeof switchesSchema>;
export type SwitchStore = StoreApi<Switches>;

function applySwitches(fakes: FakeServices, { calls, permissions, purchase }: Switches): void {
  const isOffline = calls === 'offline';
  fakes.aiClient.failure = calls === 'normal' ? null : calls;
  fakes.subscriptionClient.failure = isOffline ? 'offline' : null;
  fakes.billing.isAvailable = !isOffline;
  fakes.billing.purchaseOutcome = purchase;
  fakes.locationTracker.access = permissions;
  fakes.notifier.promptAnswer = permissions;
  if (fakes.notifier.permission !== 'undetermined') fakes.notifier.permission = permissions;
}

/** The controls of `fakes` follow the returned store. */
export function createSwitchStore(fakes: FakeServices, initialValues: object = {}): SwitchStore {
  const store = createStore(() => switchesSchema.parse(initialValues));
  applySwitches(fakes, store.getState());
  store.subscribe((switches) => applySwitches(fakes, switches));
  return store;
}
