import { ScheduleScreen } from '@components/schedule/ScheduleScreen';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function ScheduleRoute() {
  return (
    <ActiveVehicleRoute title="Schedule" keepsInitialVehicle={false}>
      {(vehicle) => <ScheduleScreen vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
