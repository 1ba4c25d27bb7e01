import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@context/RuntimeContext';
import { type CalendarDate, toCalendarDate } from '@lib/domain/calendarDate';

import { useOnForeground } from './useOnForeground';

export function useNowMs(): number {
  return useStore(useRuntime().clockStore, (clock) => clock.nowMs);
}

export function useToday(): CalendarDate {
  return useStore(useRuntime().clockStore, (clock) => toCalendarDate(new Date(clock.nowMs)));
}

/** Advances the clock on foreground and at midnight. Mounted once, at the root. */
export function useClockUpdates(): void {
  const { clockStore } = useRuntime();
  const nowMs = useNowMs();

  useOnForeground(() => clockStore.setState({ nowMs: Date.now() }));
  useEffect(() => {
    const delayMs = startOfTomorrow().getTime() - Date.now();
    const timer = setTimeout(() => clockStore.setState({ nowMs: Date.now() }), delayMs);
    return () => clearTimeout(timer);
  }, [clockStore, nowMs]);
}
