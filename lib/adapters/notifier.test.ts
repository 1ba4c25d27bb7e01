import * as Notifications from 'expo-notifications';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { screen: 'odometer', vehicleId: 'vehicle-1' };

function subscribeAfterLaunchTap(data) {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { content: { data } } } });
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);
  return listener;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);
  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

it('schedules a reminder for 9:00 local time, also on the day that clocks change', async () => {
  await createNotifier().replaceReminders([
    { date: '2027-03-14', title: 'Title', body: 'Body', target: TARGET },
  ]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', data: TARGET },
    trigger: { type: 'date', date: new Date(2027, 2, 14, 9), channelId: 'reminders' },
  });
});

it('cancels the pending notifications for an empty plan', async () => {
  await createNotifier().replaceReminders([]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app', () => {
  expect(subscribeAfterLaunchTap(TARGET)).toHaveBeenCalledWith(TARGET);
});

it('clears a reported tap, so that the next subscription does not repeat it', () => {
  subscribeAfterLaunchTap(TARGET);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('ignores a tap whose data is not a reminder target', () => {
  expect(subscribeAfterLaunchTap({ screen: '../settings' })).not.toHaveBeenCalled();
});
