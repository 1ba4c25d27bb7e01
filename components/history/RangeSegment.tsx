import { router } from 'expo-router';

import { RangeSummary } from '@components/ev/RangeSummary';
import { ListRow } from '@components/ui/ListRow';
import type { IconName } from '@constants/icons';
import { useRecords } from '@hooks/useData';
import { calculateFullRange } from '@lib/domain/rangeTrend';
import { formatMonthAndDay } from '@lib/format/formatDate';
import { formatRangeReading } from '@lib/format/formatEv';
import { formatCount, formatDistance } from '@lib/format/formatNumber';

import { RecordList } from './RecordList';
import type { SegmentProps } from './SegmentProps';

function getBatteryIcon(percent: number): IconName {
  if (percent < 35) return 'battery-low';
  return percent < 70 ? 'battery-medium' : 'battery-high';
}

export function RangeSegment({ vehicle: { id, unit } }: SegmentProps) {
  const readings = useRecords(id, 'rangeReadings');
  return (
    <RecordList
      vehicleId={id}
      collection="rangeReadings"
      noun="Range reading"
      header={<RangeSummary readings={readings} unit={unit} />}
      renderRow={(reading) => (
        <ListRow
          icon={getBatteryIcon(reading.batteryPercent)}
          title={formatRangeReading(reading, unit)}
          detail={formatMonthAndDay(reading.date)}
          amount={formatDistance(calculateFullRange(reading, unit), unit)}
          subAmount="at 100%"
          onPress={() => router.push(`/range/${reading.id}`)}
        />
      )}
      formatMonthTotal={({ length }) => formatCount(length, 'reading')}
      addAction={{ label: 'Add a range reading', onPress: () => router.push('/range/add') }}
      empty={{
        icon: 'battery-high',
        title: 'No range readings yet',
        message: 'Note the battery level and range now and then to see how your battery holds up.',
      }}
    />
  );
}
