import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useRuntime } from '@context/RuntimeContext';
import { addLiveFixes, discardOpenTrip } from '@stores/trackingActions';
import { isVehicleDeleted, recoverOpenTrip } from '@stores/tripRecovery';

import { useData } from './useData';
import { useTracking } from './useTracking';

/**
 * Connects the open trip to the app for as long as it runs. Mounted once, at the root. A step that
 * fails here leaves the stored trip as it is, so the next launch repeats it.
 */
export function useTripRecovery(): void {
  const runtime = useRuntime();
  const vehicleId = useTracking((state) => state.openTrip?.vehicleId);
  const isOrphaned = useData(
    (state) => vehicleId !== undefined && isVehicleDeleted(state, vehicleId),
  );

  useEffect(() => {
    recoverOpenTrip(runtime).catch(noop);
    return runtime.services.locationTracker.subscribe((fixes) => addLiveFixes(runtime, fixes));
  }, [runtime]);

  useEffect(() => {
    if (isOrphaned) discardOpenTrip(runtime).catch(noop);
  }, [runtime, isOrphaned]);
}
