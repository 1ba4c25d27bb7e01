import { Badge } from '@components/ui/Badge';
import { ListRow } from '@components/ui/ListRow';
import { useIsReadOnly } from '@hooks/usePlan';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { getCurrentOdometer } from '@lib/domain/odometer';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';
import { formatDistance } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';

import { getVehicleIcon } from './vehicleIcon';

interface VehicleSwitcherRowProps {
  vehicle: Vehicle;
  isActive: boolean;
  onPress: () => void;
}

export function VehicleSwitcherRow({ vehicle, isActive, onPress }: VehicleSwitcherRowProps) {
  const { odometerEntries, schedule } = useVehicleStatus(vehicle);
  const isReadOnly = useIsReadOnly(vehicle.id);
  const overdueCount = schedule.filter(({ status }) => status === 'overdue').length;
  return (
    <ListRow
      icon={isActive ? 'check-bold' : getVehicleIcon(vehicle)}
      tone={isActive ? 'accent' : 'neutral'}
      title={getShortName(vehicle)}
      detail={joinDetails(
        formatDistance(getCurrentOdometer(odometerEntries), vehicle.unit),
        isReadOnly && 'Read-only',
      )}
      trailing={overdueCount > 0 ? <Badge tone="danger" label={`${overdueCount} overdue`} /> : null}
      onPress={onPress}
    />
  );
}
