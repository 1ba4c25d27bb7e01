import { ChargingSessionForm } from '@components/ev/ChargingSessionForm';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function AddChargingSessionRoute() {
  return (
    <ActiveVehicleRoute title="Add a session">
      {(vehicle) => <ChargingSessionForm vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
