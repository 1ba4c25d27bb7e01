import { useMemo } from 'react';

import { AppText } from '@components/ui/AppText';
import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { HeadlineFigure } from '@components/ui/HeadlineFigure';
import type { DistanceUnit } from '@contracts/common';
import { useToday } from '@hooks/useClock';
import { calculateRangeTrend } from '@lib/domain/rangeTrend';
import type { RangeReading } from '@lib/domain/records/evLogs';
import { formatFullDate } from '@lib/format/formatDate';
import { formatRangeChange } from '@lib/format/formatEv';
import { formatCount, formatDistance, formatNumber } from '@lib/format/formatNumber';

import { RangeChart } from './RangeChart';

interface RangeSummaryProps {
  readings: readonly RangeReading[];
  unit: DistanceUnit;
}

export function RangeSummary({ readings, unit }: RangeSummaryProps) {
  const today = useToday();
  const trend = useMemo(() => calculateRangeTrend(readings, unit), [readings, unit]);
  if (!trend) return null;

  const change = formatRangeChange(trend, today);
  const readingCount = formatCount(readings.length, 'reading');
  const [start, end] = [trend.start, trend.end].map(
    ({ fullRange, date }) => `${formatDistance(fullRange, unit)} on ${formatFullDate(date)}`,
  );
  const course = change ? `The trend runs from ${start} to ${end}` : end;

  return (
    <Card>
      <HeadlineFigure
        label="Estimated range at 100%"
        value={formatNumber(trend.end.fullRange)}
        unit={unit}
        badge={change && <Badge label={change} />}
      />
      <RangeChart trend={trend} summary={`Range at 100%, ${readingCount}. ${course}.`} />
      <AppText variant="detail" tone="supporting">
        From {readingCount}.{' '}
        {change
          ? 'Cold weather and speed also lower the estimate, so watch the trend, not one point.'
          : 'Add one on another day to see the trend.'}
      </AppText>
    </Card>
  );
}
