import type { LocationFix } from '@lib/domain/trackDistance';
import type { KeyValueStore } from '@lib/services/KeyValueStore';
import type { LocationProblem, LocationTracker } from '@lib/services/LocationTracker';
import { createRouteRecorder } from '@lib/storage/routeRecorder';

import { createFix } from './sampleDrive';

const REPLAY_SPEED_METERS_PER_SECOND = 28;

export interface FakeLocationTracker extends LocationTracker {
  /** The outcome of the permission prompt, and the access from then on. */
  access: 'granted' | LocationProblem;
  hasPrompted: boolean;
  /** While false, the replayed drive continues but delivers no fixes, as in a tunnel. */
  hasSignal: boolean;
  isStarted: boolean;
  /** Delivers a batch as the system's location task does. */
  deliverFixes(fixes: readonly LocationFix[]): Promise<void>;
}

/** With `isReplaying`, a started tracker drives by itself; otherwise call `deliverFixes`. */
export function createFakeLocationTracker(
  keyValueStore: KeyValueStore,
  { isReplaying = false } = {},
): FakeLocationTracker {
  const routeRecorder = createRouteRecorder(keyValueStore);
  let replayTimer: ReturnType<typeof setInterval> | undefined;

  function replayFix() {
    if (!tracker.hasSignal || tracker.access !== 'granted') return;
    // The position follows the clock, so that the drive continues across a reload of the page.
    const positionMeters = (Date.now() / 1000) * REPLAY_SPEED_METERS_PER_SECOND;
    void tracker.deliverFixes([createFix(Date.now(), positionMeters)]);
  }

  const tracker: FakeLocationTracker = {
    access: 'granted',
    hasPrompted: false,
    hasSignal: true,
    isStarted: false,
    async deliverFixes(fixes) {
      if (tracker.isStarted) await routeRecorder.recordFixes(fixes);
    },
    getAccess: async () => (tracker.hasPrompted ? tracker.access : 'undetermined'),
    async requestAccess() {
      tracker.hasPrompted = true;
      return tracker.access;
    },
    async start() {
      if (tracker.access !== 'granted') throw new Error(`Location access is ${tracker.access}`);
      tracker.isStarted = true;
      if (isReplaying) replayTimer ??= setInterval(replayFix, 1000);
    },
    async stop() {
      tracker.isStarted = false;
      clearInterval(replayTimer);
      replayTimer = undefined;
      await routeRecorder.waitUntilIdle();
    },
    subscribe: routeRecorder.subscribe,
  };
  return tracker;
}
