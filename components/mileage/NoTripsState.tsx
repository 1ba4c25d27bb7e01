import { router } from 'expo-router';

import { EmptyState } from '@components/ui/EmptyState';
import { useIsReadOnly } from '@hooks/usePlan';
import { useTripYears } from '@hooks/useTripYears';
import type { Vehicle } from '@lib/domain/records/vehicle';

interface NoTripsStateProps {
  vehicle: Vehicle;
  year: number;
  onYearChange: (year: number) => void;
}

export function NoTripsState({ vehicle, year, onYearChange }: NoTripsStateProps) {
  const isReadOnly = useIsReadOnly(vehicle.id);
  const [newestYear] = useTripYears(vehicle.id);
  const addAction = { label: 'Add trip', onPress: () => router.push('/trips/add') };
  return (
    <EmptyState
      icon="map-marker-distance"
      title={newestYear ? `No trips in ${year}` : 'No trips yet'}
      message="Each business mile you log adds to your tax deduction."
      action={isReadOnly ? undefined : addAction}
      secondaryAction={
        newestYear
          ? { label: `See ${newestYear}`, onPress: () => onYearChange(newestYear) }
          : undefined
      }
    />
  );
}
