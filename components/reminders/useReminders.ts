import { useStore } from 'zustand';

import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import { useData } from '@hooks/useData';
import { setRemindersEnabled, syncReminders } from '@stores/reminderActions';
import type { ReminderState } from '@stores/reminderStore';

/** `needsPermission` follows a restore of the phone, which keeps settings but not permissions. */
type ReminderStatus = 'off' | 'needsPermission' | 'denied' | 'failed' | 'on';

function getEnabledStatus({ permission, hasSyncFailed }: ReminderState): ReminderStatus {
  if (permission === 'undetermined') return 'needsPermission';
  if (permission === 'denied') return 'denied';
  return hasSyncFailed ? 'failed' : 'on';
}

export function useReminders() {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { showToast } = useOverlays();
  const isEnabled = useData((state) => state.settings.areRemindersEnabled);
  const reminderState = useStore(runtime.reminderStore);
  const status: ReminderStatus = isEnabled ? getEnabledStatus(reminderState) : 'off';

  async function setEnabled(value: boolean) {
    const isSaved = await runAction(setRemindersEnabled(runtime, value));
    if (value && isSaved && getEnabledStatus(runtime.reminderStore.getState()) === 'on') {
      showToast({ message: 'Reminders are on' });
    }
  }

  return {
    status,
    scheduledReminders: reminderState.scheduledReminders,
    setEnabled,
    retrySync: () => syncReminders(runtime),
  };
}
