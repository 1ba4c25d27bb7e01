import { router } from 'expo-router';

import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { useActionRunner } from '@components/ui/useActionRunner';
import { getVehicleIcon } from '@components/vehicles/vehicleIcon';
import { POWERTRAIN_LABELS } from '@constants/powertrains';
import { useRuntime } from '@context/RuntimeContext';
import { useIsReadOnly } from '@hooks/usePlan';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { getCurrentOdometer } from '@lib/domain/odometer';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getFullName } from '@lib/domain/vehicle';
import { formatDistance } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';
import { activateVehicle } from '@stores/vehicleActions';

import { VehicleActions } from './VehicleActions';

interface ManagedVehicleProps {
  vehicle: Vehicle;
}

export function ManagedVehicle({ vehicle }: ManagedVehicleProps) {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const isReadOnly = useIsReadOnly(vehicle.id);
  const { odometerEntries } = useVehicleStatus(vehicle);

  async function showOnHome() {
    if (await runAction(activateVehicle(runtime, vehicle.id))) router.dismissTo('/');
  }

  return (
    <RowGroup>
      <ListRow
        icon={getVehicleIcon(vehicle)}
        tone={isReadOnly ? 'neutral' : 'accent'}
        title={vehicle.nickname ?? getFullName(vehicle)}
        detail={joinDetails(
          vehicle.nickname ? getFullName(vehicle) : POWERTRAIN_LABELS[vehicle.powertrain],
          formatDistance(getCurrentOdometer(odometerEntries), vehicle.unit),
        )}
        onPress={() => void showOnHome()}
      />
      <VehicleActions vehicle={vehicle} />
    </RowGroup>
  );
}
