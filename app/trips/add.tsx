import { useLocalSearchParams } from 'expo-router';

import { LocationProblemNotice } from '@components/tracking/LocationProblemNotice';
import { AddTripScreen } from '@components/trips/AddTripScreen';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';
import { LOCATION_PROBLEMS } from '@lib/services/LocationTracker';

export default function AddTripRoute() {
  const params = useLocalSearchParams<{ locationProblem?: string }>();
  const problem = LOCATION_PROBLEMS.find((name) => name === params.locationProblem);
  return (
    <ActiveVehicleRoute title="Add trip">
      {(vehicle) => (
        <AddTripScreen
          vehicle={vehicle}
          notice={problem && <LocationProblemNotice problem={problem} isAboveForm />}
        />
      )}
    </ActiveVehicleRoute>
  );
}
