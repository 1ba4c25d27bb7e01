import { type Href, router } from 'expo-router';

import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import type { ReminderTarget } from '@lib/domain/reminders/reminder';
import { findActiveVehicle, findVehicle } from '@stores/dataState';
import { activateVehicle } from '@stores/vehicleActions';

function getTargetUrl(target: ReminderTarget): Href {
  return target.screen === 'scheduleItem' ? `/schedule/${target.itemId}` : `/${target.screen}`;
}

/** Returns a function that makes the target's vehicle active and opens its screen. */
export function useOpenReminderTarget() {
  const runtime = useRuntime();
  const runAction = useActionRunner();

  return async (target: ReminderTarget): Promise<void> => {
    const state = runtime.dataStore.getState();
    // A delivered notification outlives its vehicle.
    if (!findVehicle(state, target.vehicleId)) return;
    const isActive =
      findActiveVehicle(state)?.id === target.vehicleId ||
      (await runAction(activateVehicle(runtime, target.vehicleId), "Couldn't switch vehicles."));
    if (isActive) router.push(getTargetUrl(target));
  };
}
