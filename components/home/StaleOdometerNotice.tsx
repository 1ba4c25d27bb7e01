import { useOdometerSheet } from '@components/odometer/useOdometerSheet';
import { Notice } from '@components/ui/Notice';
import { useIsReadOnly } from '@hooks/usePlan';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { isOdometerStale } from '@lib/domain/odometer';
import type { Vehicle } from '@lib/domain/records/vehicle';

export function StaleOdometerNotice({ vehicle }: { vehicle: Vehicle }) {
  const { odometerEntries, today } = useVehicleStatus(vehicle);
  const isReadOnly = useIsReadOnly(vehicle.id);
  const openOdometerSheet = useOdometerSheet(vehicle);
  if (isReadOnly || !isOdometerStale(odometerEntries, today)) return null;
  return (
    <Notice
      tone="accent"
      icon="counter"
      message="Your last reading is over a month old, so your schedule may be behind."
      action={{ label: 'Add a reading', onPress: openOdometerSheet }}
    />
  );
}
