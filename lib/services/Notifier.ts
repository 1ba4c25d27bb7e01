import type { Reminder, ReminderTarget } from '@lib/domain/reminders/reminder';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. Nothing leaves the phone. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, unless the system has a final answer already. */
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `reminders` the only pending notifications. Calls must not overlap. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /**
   * Reports each tap once, including one from before the subscription, such as the tap that
   * launched the app. Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
}
