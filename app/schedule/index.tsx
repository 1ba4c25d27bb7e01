import { ScheduleScreen } from '@components/schedule/ScheduleScreen';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function ScheduleRoute() {
  return (
    <ActiveVehicleRoute title="Schedule">
      {(vehicle) => <ScheduleScreen vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
