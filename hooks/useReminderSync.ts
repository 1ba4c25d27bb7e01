import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@context/RuntimeContext';
import { syncReminders } from '@stores/reminderActions';

/** Keeps the planning out of the launch and out of the screen transition that follows a save. */
const SYNC_DELAY_MS = 1_500;

/** Rebuilds the pending notifications after launch, after data changes and on foreground. */
export function useReminderSync(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const requestSync = debounce(() => void syncReminders(runtime), SYNC_DELAY_MS);
    const unsubscribeFromData = runtime.dataStore.subscribe(requestSync);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      // The permission may have changed in the system settings.
      if (status === 'active') requestSync();
      // Timers stop in the background, so a waiting sync must not wait any longer.
      requestSync.flush();
    });
    requestSync();

    return () => {
      requestSync.cancel();
      unsubscribeFromData();
      appStateSubscription.remove();
    };
  }, [runtime]);
}
