import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';

import { BarChart } from '@components/ui/BarChart';
import { useToday } from '@hooks/useClock';
import { getMonthKey } from '@lib/domain/calendarDate';
import type { Trip } from '@lib/domain/records/trip';
import { formatMonthName } from '@lib/format/formatDate';
import { formatCents } from '@lib/format/formatNumber';

interface MonthlyDeductionChartProps {
  year: number;
  trips: readonly Trip[];
}

function sumDeductionsByMonth(trips: readonly Trip[], year: number) {
  const tripsByMonth = groupBy(trips, (trip) => getMonthKey(trip.date));
  return range(1, 13).map((monthNumber) => {
    const monthKey = `${year}-${String(monthNumber).padStart(2, '0')}`;
    const cents = sumBy(tripsByMonth[monthKey], (trip) => trip.deductionCents);
    return { monthKey, name: formatMonthName(monthKey), cents };
  });
}

export function MonthlyDeductionChart({ year, trips }: MonthlyDeductionChartProps) {
  const currentMonthKey = getMonthKey(useToday());
  const months = useMemo(() => sumDeductionsByMonth(trips, year), [trips, year]);
  const descriptions = months
    .filter(({ cents }) => cents > 0)
    .map(({ name, cents }) => `${name} ${formatCents(cents)}`);
  return (
    <BarChart
      bars={months.map(({ name, cents }) => ({ label: name.charAt(0), value: cents }))}
      highlightedIndex={months.findIndex(({ monthKey }) => monthKey === currentMonthKey)}
      summary={`Deduction by month: ${descriptions.join(', ') || 'none'}`}
    />
  );
}
