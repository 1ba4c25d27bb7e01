import { useLocalSearchParams } from 'expo-router';

import { RecordDetailScreen } from '@components/records/RecordDetailScreen';
import { RecordRoute } from '@components/records/RecordRoute';
import { RepeatTripButton } from '@components/trips/RepeatTripButton';
import { TripDetails } from '@components/trips/TripDetails';

export default function TripRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RecordRoute collection="trips" recordId={tripId}>
      {(trip, vehicle) => (
        <RecordDetailScreen
          noun="Trip"
          collection="trips"
          record={trip}
          editHref={`/trips/${trip.id}/edit`}
        >
          <TripDetails trip={trip} vehicle={vehicle} />
          <RepeatTripButton trip={trip} />
        </RecordDetailScreen>
      )}
    </RecordRoute>
  );
}
