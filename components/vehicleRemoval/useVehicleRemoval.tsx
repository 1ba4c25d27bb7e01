import { playHaptic } from '@components/ui/haptics';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRuntime } from '@context/RuntimeContext';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';
import { removeVehicle } from '@stores/vehicleActions';

import { VehicleRemovalSheet } from './VehicleRemovalSheet';

/** The returned function asks for confirmation and resolves to true once the vehicle is deleted. */
export function useVehicleRemoval(): (vehicle: Vehicle) => Promise<boolean> {
  const runtime = useRuntime();
  const { requestAnswer, showToast } = useOverlays();

  return async function requestRemoval(vehicle) {
    const isConfirmed = await requestAnswer<boolean>((onAnswer) => (
      <VehicleRemovalSheet vehicle={vehicle} onAnswer={onAnswer} />
    ));
    if (!isConfirmed) return false;

    try {
      await removeVehicle(runtime, vehicle.id);
    } catch {
      showToast({ message: "Couldn't delete the vehicle. Nothing was changed.", isError: true });
      return false;
    }
    playHaptic('success');
    showToast({ message: `${getShortName(vehicle)} deleted` });
    return true;
  };
}
