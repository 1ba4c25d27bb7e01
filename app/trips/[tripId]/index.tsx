import { useLocalSearchParams } from 'expo-router';

import { RecordRoute } from '@components/records/RecordRoute';
import { TripDetailScreen } from '@components/trips/TripDetailScreen';

export default function TripRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RecordRoute collection="trips" recordId={tripId}>
      {(trip, vehicle) => <TripDetailScreen trip={trip} vehicle={vehicle} />}
    </RecordRoute>
  );
}
