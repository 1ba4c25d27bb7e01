import { router } from 'expo-router';

import { ScheduleRow } from '@components/schedule/ScheduleRow';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { needsAttention } from '@lib/domain/schedule';
import { formatCount } from '@lib/format/formatNumber';

const UPCOMING_ROW_COUNT = 2;

const openSchedule = () => router.push('/schedule');

/** Shows what is due or overdue. When nothing is, it shows what comes next. */
export function AttentionSection({ vehicle }: { vehicle: Vehicle }) {
  const input = useVehicleStatus(vehicle);
  const dueStates = input.schedule.filter(needsAttention);
  const unknownCount = input.schedule.filter((state) => state.hasNoRecord).length;
  const isAnythingDue = dueStates.length > 0;
  const states = isAnythingDue ? dueStates : input.schedule.slice(0, UPCOMING_ROW_COUNT);

  return (
    <>
      <SectionHeader
        title={isAnythingDue ? 'Needs attention' : 'Coming up'}
        action={{ label: 'Schedule', onPress: openSchedule }}
      />
      <RowGroup>
        {states.map((state) => (
          <ScheduleRow key={state.item.id} state={state} input={input} />
        ))}
        {!isAnythingDue && unknownCount > 0 && (
          <ListRow
            icon="calendar-question-outline"
            tone="neutral"
            title={`No record for ${formatCount(unknownCount, 'item')}`}
            detail="Add the last service dates you know"
            onPress={openSchedule}
          />
        )}
        {input.schedule.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title="Every item is switched off"
            onPress={openSchedule}
          />
        )}
      </RowGroup>
    </>
  );
}
