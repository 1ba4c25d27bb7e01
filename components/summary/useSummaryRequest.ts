import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@context/RuntimeContext';
import { dismissSummaryFailure } from '@stores/summaryActions';
import { serializeSummaryKey, type SummaryKey, type SummaryRequest } from '@stores/summaryStore';

/** A failure is reported until the user leaves the vehicle's year. */
export function useSummaryRequest({ vehicleId, year }: SummaryKey): SummaryRequest | undefined {
  const runtime = useRuntime();
  useEffect(
    () => () => dismissSummaryFailure(runtime, { vehicleId, year }),
    [runtime, vehicleId, year],
  );
  return useStore(runtime.summaryStore, (state) => state[serializeSummaryKey({ vehicleId, year })]);
}
