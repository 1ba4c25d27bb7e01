import { useRecordRemoval } from '@components/records/useRecordRemoval';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { MonthList } from '@components/ui/list/MonthList';
import { ListRow } from '@components/ui/ListRow';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import { useIsReadOnly } from '@hooks/usePlan';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import type { OdometerReading } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatMonthAndDay } from '@lib/format/formatDate';
import { formatStoredDistance } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';

import { CurrentOdometerCard } from './CurrentOdometerCard';
import { useOdometerSheet } from './useOdometerSheet';

export function OdometerReadingsScreen({ vehicle }: { vehicle: Vehicle }) {
  const status = useVehicleStatus(vehicle);
  const isReadOnly = useIsReadOnly(vehicle.id);
  const openOdometerSheet = useOdometerSheet(vehicle);
  const removeReading = useRecordRemoval('odometerReadings', 'Reading');
  const readings = status.records.odometerReadings;

  function renderReading(reading: OdometerReading) {
    const isSuperseded = !status.odometerEntries.some(({ recordId }) => recordId === reading.id);
    return (
      <ListRow
        icon="counter"
        tone={isSuperseded ? 'neutral' : 'accent'}
        title={formatStoredDistance(reading.odometer, vehicle.unit)}
        detail={joinDetails(
          formatMonthAndDay(reading.date),
          reading.odometer.correctedAt && 'Correction',
        )}
        trailing={isSuperseded ? <Badge label="Replaced" /> : undefined}
        onPress={isReadOnly ? undefined : () => openOdometerSheet(reading)}
      />
    );
  }

  return (
    <StackScreen
      title="Odometer"
      isScrollable={false}
      footer={!isReadOnly && <Button label="Add reading" icon="plus" onPress={openOdometerSheet} />}
    >
      <MonthList
        items={readings}
        renderRow={renderReading}
        onDelete={(reading) => void removeReading(reading)}
        canDelete={() => readings.length > 1}
        header={
          <>
            <ReadOnlyNotice vehicleId={vehicle.id} />
            <CurrentOdometerCard status={status} />
          </>
        }
      />
    </StackScreen>
  );
}
