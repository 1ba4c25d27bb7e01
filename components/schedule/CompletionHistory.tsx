import { router } from 'expo-router';

import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import { useIsReadOnly } from '@hooks/usePlan';
import { type CompletionEvent, listCompletionEvents } from '@lib/domain/completionEvents';
import type { ScheduleItem } from '@lib/domain/records/maintenance';
import { resolveOccasion, type ScheduleInput } from '@lib/domain/schedule';
import { formatDate } from '@lib/format/formatDate';
import { describeOccasion } from '@lib/format/scheduleText';

import { useCompletionSheet } from './useCompletionSheet';

const MAX_ROW_COUNT = 20;

const SOURCE_APPEARANCES = {
  completions: { icon: 'check', detail: 'Marked done' },
  serviceRecords: { icon: 'receipt-text-outline', detail: 'Service record' },
  softwareUpdates: { icon: 'update', detail: 'Software update' },
} as const;

export function CompletionHistory({ item, input }: { item: ScheduleItem; input: ScheduleInput }) {
  const openCompletionSheet = useCompletionSheet(input.vehicle, item);
  const isReadOnly = useIsReadOnly(item.vehicleId);
  const events = listCompletionEvents(input.records, item.code);

  function openEvent({ source, recordId }: CompletionEvent) {
    if (source === 'serviceRecords') router.push(`/service-records/${recordId}`);
    else if (source === 'softwareUpdates') router.push(`/software/${recordId}`);
    else
      openCompletionSheet({
        completion: input.records.completions.find(({ id }) => id === recordId),
      });
  }

  return (
    <>
      <SectionHeader
        title="History"
        detail={
          events.length > MAX_ROW_COUNT ? `Latest ${MAX_ROW_COUNT} of ${events.length}` : undefined
        }
      />
      <RowGroup>
        {events.slice(0, MAX_ROW_COUNT).map((event) => (
          <ListRow
            key={event.recordId}
            {...SOURCE_APPEARANCES[event.source]}
            title={describeOccasion(resolveOccasion(event, input.odometerEntries), input)}
            onPress={() => openEvent(event)}
          />
        ))}
        {events.length === 0 && (
          <ListRow
            icon="calendar-question-outline"
            tone="neutral"
            title={isReadOnly ? 'Never recorded' : 'Set when it was last done'}
            detail={`For now it counts from ${formatDate(item.date, input.today)}, when it was added`}
            onPress={isReadOnly ? undefined : () => openCompletionSheet({ isInThePast: true })}
          />
        )}
      </RowGroup>
    </>
  );
}
