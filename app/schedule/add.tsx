import { ScheduleItemForm } from '@components/schedule/ScheduleItemForm';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function AddScheduleItemRoute() {
  return (
    <ActiveVehicleRoute title="Add an item">
      {(vehicle) => <ScheduleItemForm vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
