import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { FreePlanNotice } from '@components/vehicleList/FreePlanNotice';
import { ManagedVehicle } from '@components/vehicleList/ManagedVehicle';
import { useAddVehicle } from '@components/vehicles/useAddVehicle';
import { useData } from '@hooks/useData';

export default function VehiclesRoute() {
  const vehicles = useData((state) => state.vehicles);
  const addAction = { label: 'Add vehicle', icon: 'plus', onPress: useAddVehicle() } as const;

  if (vehicles.length === 0) {
    return (
      <StackScreen title="Vehicles">
        <EmptyState
          icon="car-outline"
          title="No vehicles yet"
          message="Add one to get its service schedule."
          action={addAction}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Vehicles" footer={<Button {...addAction} />}>
      <FreePlanNotice />
      {vehicles.map((vehicle) => (
        <ManagedVehicle key={vehicle.id} vehicle={vehicle} />
      ))}
    </StackScreen>
  );
}
