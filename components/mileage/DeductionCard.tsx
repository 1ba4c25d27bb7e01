import union from 'lodash/union';
import { useMemo } from 'react';

import { Card } from '@components/ui/Card';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { TextButton } from '@components/ui/TextButton';
import { YearPicker } from '@components/ui/YearPicker';
import { useToday } from '@hooks/useClock';
import { useRateOverrides } from '@hooks/useMileageRates';
import { useTripYears } from '@hooks/useTripYears';
import { getYear } from '@lib/domain/calendarDate';
import { getRateOnDate } from '@lib/domain/mileageRate';
import type { Trip } from '@lib/domain/records/trip';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { calculateBusinessTotals } from '@lib/domain/trip';
import { formatCents, formatNumber } from '@lib/format/formatNumber';
import { formatRate, UNIT_NAMES } from '@lib/format/formatTrip';
import { joinDetails } from '@lib/format/joinDetails';

import { ExportSheet } from './ExportSheet';
import { MonthlyDeductionChart } from './MonthlyDeductionChart';

interface DeductionCardProps {
  vehicle: Vehicle;
  year: number;
  /** The trips of `year`, or null while they load. */
  trips: readonly Trip[] | null;
  onYearChange: (year: number) => void;
}

export function DeductionCard({ vehicle, year, trips, onYearChange }: DeductionCardProps) {
  const { openSheet } = useOverlays();
  const today = useToday();
  const { rateCentsPerMile } = getRateOnDate(today, useRateOverrides());
  const years = union(useTripYears(vehicle.id), [year, getYear(today)])
    .sort()
    .reverse();
  const totals = useMemo(
    () => calculateBusinessTotals(trips ?? [], vehicle.unit),
    [trips, vehicle.unit],
  );
  const hasTrips = trips !== null && trips.length > 0;

  const distanceLine = joinDetails(
    `${formatNumber(totals.distance)} business ${UNIT_NAMES[vehicle.unit]}`,
    year === getYear(today) && `now ${formatRate(rateCentsPerMile)} a mile`,
  );
  const detail =
    totals.parkingAndTollsCents > 0
      ? `${distanceLine}\nPlus ${formatCents(totals.parkingAndTollsCents)} in parking and tolls`
      : distanceLine;
  const openExportSheet = () =>
    openSheet((close) => <ExportSheet vehicle={vehicle} year={year} onClose={close} />);

  return (
    <Card>
      <HeadlineFigure
        label={<YearPicker year={year} years={years} onChange={onYearChange} suffix="deduction" />}
        action={
          hasTrips && <TextButton label="Export" icon="export-variant" onPress={openExportSheet} />
        }
        value={trips ? formatCents(totals.deductionCents) : '…'}
        detail={trips ? detail : 'Adding up your trips'}
      />
      {hasTrips && <MonthlyDeductionChart year={year} trips={trips} />}
    </Card>
  );
}
