import { router } from 'expo-router';
import partition from 'lodash/partition';

import { ReminderOffer } from '@components/reminders/ReminderOffer';
import { Footnote } from '@components/ui/Footnote';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { SectionHeader } from '@components/ui/SectionHeader';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import { POWERTRAIN_LABELS } from '@constants/powertrains';
import { useIsReadOnly } from '@hooks/usePlan';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { needsAttention } from '@lib/domain/schedule';
import { describeInterval } from '@lib/format/scheduleText';

import { getItemIcon } from './scheduleAppearance';
import { ScheduleSection } from './ScheduleSection';

const ADD_ACTION = { label: 'Add', onPress: () => router.push('/schedule/add') };

export function ScheduleScreen({ vehicle }: { vehicle: Vehicle }) {
  const status = useVehicleStatus(vehicle);
  const isReadOnly = useIsReadOnly(vehicle.id);
  const [urgentStates, otherStates] = partition(status.schedule, needsAttention);
  const [laterStates, upcomingStates] = partition(otherStates, (state) => state.status === 'ok');
  const disabledItems = status.records.scheduleItems.filter((item) => !item.isEnabled);

  return (
    <StackScreen title="Schedule" headerAction={isReadOnly ? undefined : ADD_ACTION}>
      <ReadOnlyNotice vehicleId={vehicle.id} />
      <ScheduleSection title="Needs attention" states={urgentStates} input={status} />
      <ScheduleSection title="Coming up" states={upcomingStates} input={status} />
      <ScheduleSection title="Later" states={laterStates} input={status} />
      <ReminderOffer />
      {disabledItems.length > 0 && (
        <>
          <SectionHeader title="Switched off" />
          <RowGroup>
            {disabledItems.map((item) => (
              <ListRow
                key={item.id}
                icon={getItemIcon(item)}
                tone="neutral"
                title={item.title}
                detail={describeInterval(item, vehicle.unit)}
                onPress={() => router.push(`/schedule/${item.id}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Footnote>
        General guidance for {POWERTRAIN_LABELS[vehicle.powertrain].toLowerCase()} vehicles. Your
        owner&apos;s manual comes first: tap an item to change it.
      </Footnote>
    </StackScreen>
  );
}
