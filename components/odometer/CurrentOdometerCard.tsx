import { type Href, router } from 'expo-router';

import { Card } from '@components/ui/Card';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { TextButton } from '@components/ui/TextButton';
import { getCurrentOdometer, type OdometerEntry, type OdometerSource } from '@lib/domain/odometer';
import { formatDate } from '@lib/format/formatDate';
import { formatNumber } from '@lib/format/formatNumber';
import { ODOMETER_SOURCE_NOUNS } from '@lib/format/odometerText';
import type { VehicleStatus } from '@stores/vehicleStatus';

function findSourceHref({ source, recordId }: OdometerEntry, { records }: VehicleStatus) {
  const code = records.completions.find(({ id }) => id === recordId)?.code;
  const item = records.scheduleItems.find((candidate) => candidate.code === code);
  const hrefs: Record<OdometerSource, Href | undefined> = {
    odometerReadings: undefined,
    serviceRecords: `/service-records/${recordId}`,
    completions: item && `/schedule/${item.id}`,
    trips: `/trips/${recordId}`,
  };
  return hrefs[source];
}

/** Names the record behind the current odometer, so that a mistyped one can be found. */
export function CurrentOdometerCard({ status }: { status: VehicleStatus }) {
  const { vehicle, odometerEntries, today } = status;
  const [entry] = odometerEntries;
  const sourceHref = entry && findSourceHref(entry, status);
  return (
    <Card>
      <HeadlineFigure
        label="Current odometer"
        value={formatNumber(getCurrentOdometer(odometerEntries))}
        unit={vehicle.unit}
        detail={
          entry &&
          `From your ${ODOMETER_SOURCE_NOUNS[entry.source]} of ${formatDate(entry.date, today)}`
        }
        action={sourceHref && <TextButton label="Open" onPress={() => router.push(sourceHref)} />}
      />
    </Card>
  );
}
