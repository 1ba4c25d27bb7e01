import isEqual from 'lodash/isEqual';

import { getToday } from '@lib/domain/calendarDate';
import type { Reminder } from '@lib/domain/reminders/reminder';
import { planReminders } from '@lib/domain/reminders/reminderPlan';

import { type DataState, getRecords } from './dataState';
import type { AppRuntime } from './runtime';
import { updateSettings } from './settingsActions';
import { getVehicleStatus } from './vehicleStatus';

function planAllReminders(state: DataState): Reminder[] {
  const today = getToday();
  const statuses = state.vehicles.map((vehicle) =>
    getVehicleStatus(vehicle, getRecords(state, vehicle.id), today),
  );
  return planReminders(statuses, Date.now());
}

async function scheduleReminders({ services, dataStore, reminderStore }: AppRuntime) {
  const permission = await services.notifier.getPermission();
  const state = dataStore.getState();
  const isActive = state.settings.areRemindersEnabled && permission === 'granted';
  const reminders = isActive ? planAllReminders(state) : [];

  reminderStore.setState({ permission });
  if (isEqual(reminders, reminderStore.getState().scheduledReminders)) return;
  await services.notifier.replaceReminders(reminders);
  reminderStore.setState({ scheduledReminders: reminders, hasSyncFailed: false });
}

/** Makes the pending notifications match the data. Never rejects: see `hasSyncFailed`. */
export function syncReminders(runtime: AppRuntime): Promise<void> {
  const { reminderStore } = runtime;
  return reminderStore.mutex
    .runExclusive(() => scheduleReminders(runtime))
    .catch(() => reminderStore.setState({ scheduledReminders: null, hasSyncFailed: true }));
}

/**
 * Turning reminders on asks for permission. The choice is kept after a refusal, so that
 * reminders start as soon as the user allows notifications in the system settings.
 */
export async function setRemindersEnabled(runtime: AppRuntime, isEnabled: boolean): Promise<void> {
  if (isEnabled) {
    const permission = await runtime.services.notifier.requestPermission();
    runtime.reminderStore.setState({ permission });
  }
  await updateSettings(runtime, { areRemindersEnabled: isEnabled });
  await syncReminders(runtime);
}
