import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Reminder } from '@lib/domain/reminders/reminder';
import type { NotificationPermission } from '@lib/services/Notifier';

export interface ReminderState {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  /** What the system holds. Null while that is unknown: after launch, or after a failure. */
  scheduledReminders: readonly Reminder[] | null;
  hasSyncFailed: boolean;
}

export function createReminderStore() {
  const store = createStore<ReminderState>(() => ({
    permission: null,
    scheduledReminders: null,
    hasSyncFailed: false,
  }));
  /** Serializes calls to the notifier. */
  const mutex = new Mutex();
  return { ...store, mutex };
}
