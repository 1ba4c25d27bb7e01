import { RecordDetailScreen } from '@components/records/RecordDetailScreen';
import { Card } from '@components/ui/Card';
import { DetailRow } from '@components/ui/DetailRow';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import { IconTile } from '@components/ui/IconTile';
import { RowGroup } from '@components/ui/RowGroup';
import type { DistanceUnit } from '@contracts/common';
import { calculateFullRange, getEstimatedRange } from '@lib/domain/rangeTrend';
import type { RangeReading } from '@lib/domain/records/evLogs';
import { formatFullDate } from '@lib/format/formatDate';
import { formatDistance, formatNumber } from '@lib/format/formatNumber';

interface RangeReadingScreenProps {
  reading: RangeReading;
  unit: DistanceUnit;
}

export function RangeReadingScreen({ reading, unit }: RangeReadingScreenProps) {
  return (
    <RecordDetailScreen
      noun="Range reading"
      collection="rangeReadings"
      record={reading}
      editHref={`/range/${reading.id}/edit`}
    >
      <Card>
        <HeadlineFigure
          label="Estimated range at 100%"
          value={formatNumber(calculateFullRange(reading, unit))}
          unit={unit}
          detail={formatFullDate(reading.date)}
          badge={<IconTile icon="battery-high" />}
        />
      </Card>
      <RowGroup>
        <DetailRow label="Battery level" value={`${reading.batteryPercent}%`} />
        <DetailRow
          label="Range shown"
          value={formatDistance(getEstimatedRange(reading, unit), unit, 'compact')}
        />
      </RowGroup>
    </RecordDetailScreen>
  );
}
