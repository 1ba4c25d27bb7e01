import { router } from 'expo-router';

import { getItemIcon } from '@components/schedule/scheduleAppearance';
import { Footnote } from '@components/ui/Footnote';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionHeader } from '@components/ui/SectionHeader';
import type { ExpectedService, ServiceOutlook } from '@lib/domain/annualSummary/expectedServices';
import { formatMonthName } from '@lib/format/formatDate';
import { formatOccurrences } from '@lib/format/summaryText';

function describeService({ firstDate, occurrenceCount }: ExpectedService): string {
  const relation = occurrenceCount === 1 ? 'around' : 'from';
  return `${formatOccurrences(occurrenceCount)}, ${relation} ${formatMonthName(firstDate)}`;
}

export function ExpectedServices({ outlook }: { outlook: ServiceOutlook }) {
  const { year, services, isMissingForecast } = outlook;
  return (
    <>
      <SectionHeader title={`Expected in ${year}`} />
      <RowGroup>
        {services.map((service) => (
          <ListRow
            key={service.item.id}
            icon={getItemIcon(service.item)}
            title={service.item.title}
            detail={describeService(service)}
            onPress={() => router.push(`/schedule/${service.item.id}`)}
          />
        ))}
        {services.length === 0 && (
          <ListRow icon="calendar-check-outline" tone="neutral" title="Nothing expected so far" />
        )}
      </RowGroup>
      <Footnote>
        {isMissingForecast
          ? 'Services due by distance appear once your odometer readings show two weeks of driving.'
          : 'Estimated from your schedule and recent driving.'}
      </Footnote>
    </>
  );
}
