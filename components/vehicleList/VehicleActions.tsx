import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@components/ui/Badge';
import { TextButton } from '@components/ui/TextButton';
import { useVehicleRemoval } from '@components/vehicleRemoval/useVehicleRemoval';
import { spacing } from '@constants/theme';
import { useIsReadOnly } from '@hooks/usePlan';
import { useCanChooseFreeVehicle } from '@hooks/useSubscriptionStatus';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';

import { useFreeVehicleChoice } from './useFreeVehicleChoice';

interface VehicleActionsProps {
  vehicle: Vehicle;
}

export function VehicleActions({ vehicle }: VehicleActionsProps) {
  const requestRemoval = useVehicleRemoval();
  const requestChoice = useFreeVehicleChoice();
  const isReadOnly = useIsReadOnly(vehicle.id);
  const canChoose = useCanChooseFreeVehicle();
  const name = getShortName(vehicle);

  return (
    <View style={styles.actions}>
      {!isReadOnly && (
        <TextButton
          label="Edit"
          aria-label={`Edit ${name}`}
          icon="pencil-outline"
          onPress={() => router.push(`/vehicles/${vehicle.id}/edit`)}
        />
      )}
      {isReadOnly && canChoose && (
        <TextButton
          label="Make editable"
          aria-label={`Make editable: ${name}`}
          icon="lock-outline"
          onPress={() => void requestChoice(vehicle)}
        />
      )}
      {isReadOnly && !canChoose && <Badge label="Read-only" icon="lock-outline" />}
      <TextButton
        label="Delete"
        aria-label={`Delete ${name}`}
        icon="trash-can-outline"
        tone="supporting"
        onPress={() => void requestRemoval(vehicle)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxl,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
