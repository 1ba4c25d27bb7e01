import { SoftwareUpdateForm } from '@components/ev/SoftwareUpdateForm';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function AddSoftwareUpdateRoute() {
  return (
    <ActiveVehicleRoute title="Add an update">
      {(vehicle) => <SoftwareUpdateForm vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
