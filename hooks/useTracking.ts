import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime, useServices } from '@context/RuntimeContext';
import { getSignalStatus, type SignalStatus } from '@lib/domain/openTrip';
import { getLastFixTimestampMs } from '@lib/domain/trackDistance';
import type { LocationAccess, LocationProblem } from '@lib/services/LocationTracker';
import type { TrackingState } from '@stores/trackingStore';

export function useTracking<Value>(selector: (state: TrackingState) => Value): Value {
  return useStore(useRuntime().trackingStore, selector);
}

interface RecordingStatus {
  nowMs: number;
  signal: SignalStatus;
  /** Set when the phone's settings changed during the drive. */
  problem: LocationProblem | null;
}

const ACCESS_POLL_MS = 3000;

/** Updates every second. */
export function useRecordingStatus(): RecordingStatus {
  const { locationTracker } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);
  const [access, setAccess] = useState<LocationAccess>('granted');
  const signal = useTracking((state) => getSignalStatus(getLastFixTimestampMs(state.track), nowMs));
  const hasSignal = signal === 'good';

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  // The system sends no event when location is switched off, so silence is the cue to ask.
  useEffect(() => {
    if (hasSignal) return;
    const checkAccess = () => void locationTracker.getAccess().then(setAccess);
    checkAccess();
    const timer = setInterval(checkAccess, ACCESS_POLL_MS);
    return () => clearInterval(timer);
  }, [hasSignal, locationTracker]);

  const hasProblem = !hasSignal && access !== 'granted' && access !== 'undetermined';
  return { nowMs, signal, problem: hasProblem ? access : null };
}
