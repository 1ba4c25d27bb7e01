import { router } from 'expo-router';

import { SoftwareVersionCard } from '@components/ev/SoftwareVersionCard';
import { ListRow } from '@components/ui/ListRow';
import { useRecords } from '@hooks/useData';
import type { SoftwareUpdate } from '@lib/domain/records/evLogs';
import { formatMonthAndDay } from '@lib/format/formatDate';
import { formatCount } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';

import { RecordList } from './RecordList';
import type { SegmentProps } from './SegmentProps';

function renderRow({ id, date, version, notes }: SoftwareUpdate) {
  return (
    <ListRow
      icon="update"
      title={version}
      detail={joinDetails(formatMonthAndDay(date), notes?.split('\n')[0])}
      onPress={() => router.push(`/software/${id}`)}
    />
  );
}

export function SoftwareSegment({ vehicle }: SegmentProps) {
  const [latestUpdate] = useRecords(vehicle.id, 'softwareUpdates');
  return (
    <RecordList
      vehicleId={vehicle.id}
      collection="softwareUpdates"
      noun="Software update"
      header={latestUpdate && <SoftwareVersionCard label="Current version" update={latestUpdate} />}
      renderRow={renderRow}
      formatMonthTotal={({ length }) => formatCount(length, 'update')}
      addAction={{ label: 'Add a software update', onPress: () => router.push('/software/add') }}
      empty={{
        icon: 'update',
        title: 'No software updates yet',
        message: 'Log each update to know what changed and when.',
      }}
    />
  );
}
