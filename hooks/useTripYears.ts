import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@context/RuntimeContext';
import { isTripYearLoaded, listTripYears } from '@stores/dataState';
import { loadTripYears } from '@stores/loadData';

import { useData } from './useData';

/** Every year that has trips, loaded or not, newest first. */
export function useTripYears(vehicleId: string): number[] {
  return useData(useShallow((state) => listTripYears(state, vehicleId)));
}

/** Loads the trips of `years` and returns whether they are all in memory. */
export function useLoadedTripYears(vehicleId: string, years: number[]): boolean {
  const runtime = useRuntime();
  const missingYears = useData(
    useShallow((state) => years.filter((year) => !isTripYearLoaded(state, vehicleId, year))),
  );
  useEffect(() => {
    void loadTripYears(runtime, vehicleId, missingYears);
  }, [runtime, vehicleId, missingYears]);
  return missingYears.length === 0;
}
