import { router } from 'expo-router';

import { Button } from '@components/ui/Button';
import { Columns } from '@components/ui/Columns';
import { Sheet } from '@components/ui/overlay/Sheet';
import { RowGroup } from '@components/ui/RowGroup';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import { useActiveVehicle, useData } from '@hooks/useData';
import { activateVehicle } from '@stores/vehicleActions';

import { useAddVehicle } from './useAddVehicle';
import { VehicleSwitcherRow } from './VehicleSwitcherRow';

export function VehicleSwitcherSheet({ onClose }: { onClose: () => void }) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const vehicles = useData((state) => state.vehicles);
  const activeVehicle = useActiveVehicle();
  const addVehicle = useAddVehicle();

  const closeAndRun = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <Sheet
      title="Your vehicles"
      onClose={onClose}
      footer={
        <Columns>
          <Button
            label="Manage"
            variant="tinted"
            size="medium"
            onPress={closeAndRun(() => router.push('/vehicles'))}
          />
          <Button label="Add vehicle" icon="plus" size="medium" onPress={closeAndRun(addVehicle)} />
        </Columns>
      }
    >
      <RowGroup>
        {vehicles.map((vehicle) => (
          <VehicleSwitcherRow
            key={vehicle.id}
            vehicle={vehicle}
            isActive={vehicle === activeVehicle}
            onPress={closeAndRun(() => runAction(activateVehicle(runtime, vehicle.id)))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
