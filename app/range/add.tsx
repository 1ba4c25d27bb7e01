import { RangeReadingForm } from '@components/ev/RangeReadingForm';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function AddRangeReadingRoute() {
  return (
    <ActiveVehicleRoute title="Add a reading">
      {(vehicle) => <RangeReadingForm vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
