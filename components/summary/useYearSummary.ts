import { useMemo, useState } from 'react';

import { useLoadedTripYears, useTripYears } from '@hooks/useTripYears';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { projectServices } from '@lib/domain/annualSummary/expectedServices';
import {
  chooseDefaultYear,
  findSummary,
  listSummaryYears,
} from '@lib/domain/annualSummary/summaryYears';
import { calculateYearFigures } from '@lib/domain/annualSummary/yearFigures';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { listRequiredTripYears } from '@lib/domain/yearDistance';

/** `figures` is null while the trips that the year's distance depends on are loading. */
export function useYearSummary(vehicle: Vehicle) {
  const status = useVehicleStatus(vehicle);
  const tripYears = useTripYears(vehicle.id);
  const years = useMemo(() => listSummaryYears(status.records, tripYears), [status, tripYears]);
  const [year, setYear] = useState(() => chooseDefaultYear(years, status.today));
  const isLoaded = useLoadedTripYears(vehicle.id, listRequiredTripYears(year));

  const figures = useMemo(
    () => (isLoaded ? calculateYearFigures(status, year) : null),
    [isLoaded, status, year],
  );
  const outlook = useMemo(() => projectServices(status, year + 1), [status, year]);
  return { years, setYear, figures, outlook, summary: findSummary(status.records, year) };
}
