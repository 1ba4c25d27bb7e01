import { RecordDetailScreen } from '@components/records/RecordDetailScreen';
import { useIsReadOnly } from '@hooks/usePlan';
import type { Trip } from '@lib/domain/records/trip';
import type { Vehicle } from '@lib/domain/records/vehicle';

import { RepeatTripButton } from './RepeatTripButton';
import { TripDetails } from './TripDetails';

interface TripDetailScreenProps {
  trip: Trip;
  vehicle: Vehicle;
}

export function TripDetailScreen({ trip, vehicle }: TripDetailScreenProps) {
  const isReadOnly = useIsReadOnly(vehicle.id);
  return (
    <RecordDetailScreen
      noun="Trip"
      collection="trips"
      record={trip}
      editHref={`/trips/${trip.id}/edit`}
      footer={!isReadOnly && <RepeatTripButton trip={trip} />}
    >
      <TripDetails trip={trip} vehicle={vehicle} />
    </RecordDetailScreen>
  );
}
