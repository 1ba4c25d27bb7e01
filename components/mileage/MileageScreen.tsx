import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { RateStatus } from '@components/mileageRates/RateStatus';
import { useRecordRemoval } from '@components/records/useRecordRemoval';
import { AutoTrackCard } from '@components/tracking/AutoTrackCard';
import { TripRow } from '@components/trips/TripRow';
import { FloatingButton } from '@components/ui/FloatingButton';
import { MonthList } from '@components/ui/list/MonthList';
import { LoadingState } from '@components/ui/LoadingState';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import { VehicleTabScreen } from '@components/vehicles/VehicleTabScreen';
import { useRecords } from '@hooks/useData';
import { useIsReadOnly } from '@hooks/usePlan';
import { useLoadedTripYears } from '@hooks/useTripYears';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { filterTripsByYear, isIncomplete } from '@lib/domain/trip';
import { formatMonthTotal } from '@lib/format/formatTrip';

import { DeductionCard } from './DeductionCard';
import { IncompleteTripsFilter } from './IncompleteTripsFilter';
import { NoTripsState } from './NoTripsState';

interface MileageScreenProps {
  vehicle: Vehicle;
  year: number;
  onYearChange: (year: number) => void;
}

export function MileageScreen({ vehicle, year, onYearChange }: MileageScreenProps) {
  const isLoaded = useLoadedTripYears(vehicle.id, [year]);
  const isReadOnly = useIsReadOnly(vehicle.id);
  const removeTrip = useRecordRemoval('trips', 'Trip');
  const loadedTrips = useRecords(vehicle.id, 'trips');
  const trips = useMemo(() => filterTripsByYear(loadedTrips, year), [loadedTrips, year]);
  const incompleteTrips = useMemo(() => trips.filter(isIncomplete), [trips]);
  const [filteredYear, setFilteredYear] = useState<number | null>(null);
  const isFiltered = filteredYear === year && incompleteTrips.length > 0;

  const header = (
    <>
      <ReadOnlyNotice vehicleId={vehicle.id} />
      <DeductionCard {...{ vehicle, year, onYearChange }} trips={isLoaded ? trips : null} />
      {!isReadOnly && trips.some((trip) => trip.isRateProvisional) && <RateStatus year={year} />}
      <AutoTrackCard vehicle={vehicle} />
      <IncompleteTripsFilter
        count={incompleteTrips.length}
        isActive={isFiltered}
        onChange={(isActive) => setFilteredYear(isActive ? year : null)}
      />
    </>
  );

  return (
    <VehicleTabScreen title="Mileage" isScrollable={false}>
      <MonthList
        items={isFiltered ? incompleteTrips : trips}
        renderRow={(trip) => <TripRow trip={trip} unit={vehicle.unit} />}
        formatMonthTotal={(monthTrips) => formatMonthTotal(monthTrips, vehicle.unit)}
        onDelete={(trip) => void removeTrip(trip)}
        header={header}
        empty={
          isLoaded ? (
            <NoTripsState {...{ vehicle, year, onYearChange }} />
          ) : (
            <LoadingState label={`Loading ${year}`} />
          )
        }
      />
      {!isReadOnly && trips.length > 0 && (
        <FloatingButton label="Add trip" onPress={() => router.push('/trips/add')} />
      )}
    </VehicleTabScreen>
  );
}
