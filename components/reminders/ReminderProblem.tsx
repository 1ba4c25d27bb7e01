import { Linking } from 'react-native';

import { Notice } from '@components/ui/Notice';

import { useReminders } from './useReminders';

/** Says why reminders that are turned on cannot arrive. Otherwise it renders nothing. */
export function ReminderProblem() {
  const { status, setEnabled, retrySync } = useReminders();
  switch (status) {
    case 'denied':
      return (
        <Notice
          isAlert
          tone="accent"
          icon="bell-off-outline"
          title="Notifications are blocked"
          message="Allow them for Milewright in your phone's settings, and reminders will start."
          action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
        />
      );
    case 'needsPermission':
      return (
        <Notice
          isAlert
          tone="accent"
          icon="bell-off-outline"
          title="Notifications aren't allowed yet"
          message="Reminders need your permission to reach you."
          action={{ label: 'Allow notifications', onPress: () => void setEnabled(true) }}
        />
      );
    case 'failed':
      return (
        <Notice
          isAlert
          tone="accent"
          title="Couldn't set your reminders"
          message="They may be missing or out of date."
          action={{ label: 'Try again', onPress: () => void retrySync() }}
        />
      );
    default:
      return null;
  }
}
