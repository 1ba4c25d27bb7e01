import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/RowGroup';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useVehicleRemoval } from '@components/vehicleRemoval/useVehicleRemoval';
import { VehicleRow } from '@components/vehicles/VehicleRow';
import { spacing } from '@constants/theme';
import { useRuntime } from '@context/RuntimeContext';
import { useIsReadOnly } from '@hooks/usePlan';
import { useCanChooseFreeVehicle } from '@hooks/useSubscriptionStatus';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';
import { activateVehicle } from '@stores/vehicleActions';

import { useFreeVehicleChoice } from './useFreeVehicleChoice';

interface ManagedVehicleProps {
  vehicle: Vehicle;
  isActive: boolean;
}

const BUTTON_PROPS = { variant: 'text', size: 'small' } as const;

export function ManagedVehicle({ vehicle, isActive }: ManagedVehicleProps) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const requestRemoval = useVehicleRemoval();
  const requestChoice = useFreeVehicleChoice();
  const isReadOnly = useIsReadOnly(vehicle.id);
  const canChoose = useCanChooseFreeVehicle();
  const name = getShortName(vehicle);

  async function showOnHome() {
    if (await runAction(activateVehicle(runtime, vehicle.id))) router.dismissTo('/');
  }

  return (
    <RowGroup>
      <VehicleRow vehicle={vehicle} isActive={isActive} onPress={() => void showOnHome()} />
      <View style={styles.actions}>
        {!isReadOnly && (
          <Button
            {...BUTTON_PROPS}
            label="Edit"
            aria-label={`Edit ${name}`}
            icon="pencil-outline"
            onPress={() => router.push(`/vehicles/${vehicle.id}/edit`)}
          />
        )}
        {isReadOnly && canChoose && (
          <Button
            {...BUTTON_PROPS}
            label="Make editable"
            aria-label={`Make editable: ${name}`}
            icon="lock-open-outline"
            onPress={() => void requestChoice(vehicle)}
          />
        )}
        <Button
          {...BUTTON_PROPS}
          label="Delete"
          aria-label={`Delete ${name}`}
          icon="trash-can-outline"
          style={styles.deleteButton}
          onPress={() => void requestRemoval(vehicle)}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xs },
  deleteButton: { marginLeft: 'auto' },
});
