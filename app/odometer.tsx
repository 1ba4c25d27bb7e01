import { OdometerReadingsScreen } from '@components/odometer/OdometerReadingsScreen';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function OdometerRoute() {
  return (
    <ActiveVehicleRoute title="Odometer">
      {(vehicle) => <OdometerReadingsScreen vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
