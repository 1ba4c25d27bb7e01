import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useActionRunner } from '@components/ui/useActionRunner';
import { useRuntime } from '@context/RuntimeContext';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';
import { chooseFreeVehicle } from '@stores/subscriptionActions';

/** The returned function asks for confirmation, because the choice cannot be repeated. */
export function useFreeVehicleChoice(): (vehicle: Vehicle) => Promise<void> {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { confirm, showToast } = useOverlays();

  return async function requestChoice(vehicle) {
    const name = getShortName(vehicle);
    const isConfirmed = await confirm({
      title: `Make ${name} editable?`,
      message:
        "Your other vehicles will be read-only. You can't switch again unless you go back to Pro.",
      confirmLabel: 'Make editable',
    });
    if (isConfirmed && (await runAction(chooseFreeVehicle(runtime, vehicle.id)))) {
      showToast({ message: `${name} is now editable` });
    }
  };
}
