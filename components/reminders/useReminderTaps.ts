import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@context/RuntimeContext';

import { useOpenReminderTarget } from './useOpenReminderTarget';

/** Follows taps on notifications, including the one that launched the app. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  const onTap = useEffectEvent(useOpenReminderTarget());
  useEffect(() => notifier.subscribeToTaps((target) => void onTap(target)), [notifier]);
}
