import { useEffect, useMemo } from 'react';

import { useRuntime } from '@context/RuntimeContext';
import type { RateOverrides, Repricing } from '@lib/domain/mileageRate';
import { isTripYearLoaded } from '@stores/dataState';
import { loadYearOfAllVehicles, planYearRepricing } from '@stores/mileageRateActions';

import { useNowMs } from './useClock';
import { useData } from './useData';

export function useRateOverrides(): RateOverrides {
  return useData((state) => state.settings.rateOverridesByYear);
}

/** Returns null until every vehicle's trips of `year` are loaded, and when none can be updated. */
export function useRepricing(year: number): Repricing | null {
  const runtime = useRuntime();
  const nowMs = useNowMs();
  const state = useData((dataState) => dataState);

  useEffect(() => {
    void loadYearOfAllVehicles(runtime, year);
  }, [runtime, year]);

  return useMemo(() => {
    if (!state.vehicles.every(({ id }) => isTripYearLoaded(state, id, year))) return null;
    const repricing = planYearRepricing(state, year, nowMs);
    return repricing.updatedTrips.length > 0 ? repricing : null;
  }, [state, year, nowMs]);
}
