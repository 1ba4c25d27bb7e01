import { Mutex } from 'async-mutex';

import type { LocationFix } from '@lib/domain/trackDistance';
import type { KeyValueStore } from '@lib/services/KeyValueStore';
import type { FixListener } from '@lib/services/LocationTracker';

import { appendToRoute, readOpenTrip } from './openTripStorage';

/** The part of a LocationTracker that stores fixes and passes them to the app, if it is mounted. */
export function createRouteRecorder(store: KeyValueStore) {
  // The system's callbacks can overlap.
  const mutex = new Mutex();
  const listeners = new Set<FixListener>();

  return {
    /** Resolves to false, and stores nothing, when no trip is being recorded. */
    recordFixes(fixes: readonly LocationFix[]): Promise<boolean> {
      return mutex.runExclusive(async () => {
        const openTrip = await readOpenTrip(store);
        if (!openTrip || openTrip.measurement) return false;

        // The first fix can be a cached position from before the trip.
        const tripFixes = fixes.filter((fix) => fix.timestampMs >= openTrip.startedAtMs);
        if (tripFixes.length === 0) return true;
        // Listeners come first, so that the live distance survives a failed write.
        for (const listener of listeners) listener(tripFixes);
        await appendToRoute(store, tripFixes);
        return true;
      });
    },

    waitUntilIdle(): Promise<void> {
      return mutex.runExclusive(() => undefined);
    },

    subscribe: (listener: FixListener): (() => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
