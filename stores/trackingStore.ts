import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { OpenTrip } from '@lib/domain/openTrip';
import { EMPTY_TRACK, type Track } from '@lib/domain/trackDistance';

export interface TrackingState {
  /** False until the stored open trip, if any, has been read after launch. */
  isRecovered: boolean;
  openTrip: OpenTrip | null;
  /** The live summary of the fixes of `openTrip`. */
  track: Track;
}

export function createTrackingStore() {
  const store = createStore<TrackingState>(() => ({
    isRecovered: false,
    openTrip: null,
    track: EMPTY_TRACK,
  }));
  /** Serializes starting, stopping, saving and discarding. */
  const mutex = new Mutex();
  return { ...store, mutex };
}
