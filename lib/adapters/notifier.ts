import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  getDeliveryTime,
  type Reminder,
  reminderTargetSchema,
} from '@lib/domain/reminders/reminder';
import type { NotificationPermission, Notifier } from '@lib/services/Notifier';

const CHANNEL_ID = 'reminders';

/** Android delivers only through a channel, and shows no permission prompt until one exists. */
async function registerChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function scheduleReminder({ date, title, body, target }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, data: target },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: getDeliveryTime(date),
      channelId: CHANNEL_ID,
    },
  });
}

export function createNotifier(): Notifier {
  // Without a handler, a reminder that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await registerChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
      return granted ? 'granted' : 'denied';
    },

    async replaceReminders(reminders) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (reminders.length === 0) return;
      await registerChannel();
      await Promise.all(reminders.map(scheduleReminder));
    },

    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const { data: target } = reminderTargetSchema.safeParse(notification.request.content.data);
        if (target) listener(target);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
