import { useLocalSearchParams } from 'expo-router';

import { RecordRoute } from '@components/records/RecordRoute';
import { TripForm } from '@components/trips/TripForm';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import { useRuntime } from '@context/RuntimeContext';
import { createTripFormValues } from '@lib/forms/tripForm';
import { editTrip } from '@stores/tripActions';

export default function EditTripRoute() {
  const runtime = useRuntime();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RecordRoute collection="trips" recordId={tripId}>
      {(trip, vehicle) => (
        <TripForm
          title="Edit trip"
          vehicle={vehicle}
          trip={trip}
          initialValues={createTripFormValues(trip)}
          saveTrip={(fields) => editTrip(runtime, trip, fields)}
        >
          <ReadOnlyNotice vehicleId={vehicle.id} />
        </TripForm>
      )}
    </RecordRoute>
  );
}
