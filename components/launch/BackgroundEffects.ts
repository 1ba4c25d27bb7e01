import { useReminderTaps } from '@components/reminders/useReminderTaps';
import { useClockUpdates } from '@hooks/useClock';
import { useReminderSync } from '@hooks/useReminderSync';
import { useSubscriptionSync } from '@hooks/useSubscriptionSync';
import { useTripRecovery } from '@hooks/useTripRecovery';

/** A component of its own, so that these hooks do not rerender the navigator. */
export function BackgroundEffects() {
  useClockUpdates();
  useSubscriptionSync();
  useReminderSync();
  useReminderTaps();
  useTripRecovery();
  return null;
}
