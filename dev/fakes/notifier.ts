import type { Reminder, ReminderTarget } from '@lib/domain/reminders/reminder';
import type { NotificationPermission, Notifier } from '@lib/services/Notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** What the user answers in the system prompt. */
  promptAnswer: 'granted' | 'denied';
  shouldFailScheduling: boolean;
  pendingReminders: readonly Reminder[];
  /** Before the app subscribes, this simulates the tap that launches it. */
  tapReminder(reminder: Pick<Reminder, 'target'>): void;
}

export function createFakeNotifier(): FakeNotifier {
  let tapListener: ((target: ReminderTarget) => void) | null = null;
  let unreportedTarget: ReminderTarget | null = null;

  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    shouldFailScheduling: false,
    pendingReminders: [],

    async getPermission() {
      return notifier.permission;
    },

    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptAnswer;
      return notifier.permission;
    },

    async replaceReminders(reminders) {
      if (notifier.shouldFailScheduling) throw new Error('Simulated failure of replaceReminders');
      notifier.pendingReminders = reminders;
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      if (unreportedTarget) listener(unreportedTarget);
      unreportedTarget = null;
      return () => {
        tapListener = null;
      };
    },

    tapReminder({ target }) {
      if (tapListener) tapListener(target);
      else unreportedTarget = target;
    },
  };
  return notifier;
}
