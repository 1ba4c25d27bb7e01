import { router } from 'expo-router';

import { Button } from '@components/ui/Button';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import { useIsReadOnly } from '@hooks/usePlan';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import type { ScheduleItem } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { deriveScheduleState } from '@lib/domain/schedule';

import { CompletionHistory } from './CompletionHistory';
import { ScheduleItemOptions } from './ScheduleItemOptions';
import { ScheduleItemSummary } from './ScheduleItemSummary';
import { useCompletionSheet } from './useCompletionSheet';

export function ScheduleItemScreen({ vehicle, item }: { vehicle: Vehicle; item: ScheduleItem }) {
  const status = useVehicleStatus(vehicle);
  const isEditable = !useIsReadOnly(vehicle.id);
  const openCompletionSheet = useCompletionSheet(vehicle, item);
  const editAction = { label: 'Edit', onPress: () => router.push(`/schedule/${item.id}/edit`) };

  return (
    <StackScreen
      title="Schedule item"
      headerAction={isEditable ? editAction : undefined}
      footer={isEditable && <Button label="Mark done" icon="check" onPress={openCompletionSheet} />}
    >
      <ReadOnlyNotice vehicleId={vehicle.id} />
      <ScheduleItemSummary state={deriveScheduleState(item, status)} input={status} />
      <CompletionHistory item={item} input={status} />
      <ScheduleItemOptions item={item} />
    </StackScreen>
  );
}
