import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { BarChart } from '@components/ui/BarChart';
import { Card } from '@components/ui/Card';
import { StatRow } from '@components/ui/StatRow';
import { TextButton } from '@components/ui/TextButton';
import type { CalendarDate } from '@lib/domain/calendarDate';
import {
  calculateChargingTotals,
  type ChargingTotals,
  listLocationTotals,
  listMonthlyTotals,
} from '@lib/domain/charging';
import type { ChargingSession } from '@lib/domain/records/evLogs';
import { formatMonthName, formatShortMonthName } from '@lib/format/formatDate';
import { formatEnergy, formatEnergyPrice } from '@lib/format/formatEv';
import { formatCents, formatNumber } from '@lib/format/formatNumber';

import { LocationPrices } from './LocationPrices';

interface ChargingSummaryProps {
  sessions: readonly ChargingSession[];
  /** The chart ends with this date's month. */
  latestDate: CalendarDate;
}

const CHART_MONTH_COUNT = 6;
const UNKNOWN = '–';

const ENERGY_METRIC = {
  title: 'Energy by month',
  switchLabel: 'Show cost',
  getValue: (totals: ChargingTotals) => totals.kwh,
  formatValue: formatEnergy,
  formatBarValue: (kwh: number) => formatNumber(kwh),
};
const COST_METRIC = {
  title: 'Cost by month',
  switchLabel: 'Show energy',
  getValue: (totals: ChargingTotals) => totals.costCents ?? 0,
  formatValue: formatCents,
  formatBarValue: (cents: number) => `$${formatNumber(cents / 100)}`,
};

export function ChargingSummary({ sessions, latestDate }: ChargingSummaryProps) {
  const [showsCost, setShowsCost] = useState(false);
  const { title, switchLabel, getValue, formatValue, formatBarValue } = showsCost
    ? COST_METRIC
    : ENERGY_METRIC;
  const { totals, months, locations } = useMemo(
    () => ({
      totals: calculateChargingTotals(sessions),
      months: listMonthlyTotals(sessions, latestDate, CHART_MONTH_COUNT),
      locations: listLocationTotals(sessions),
    }),
    [sessions, latestDate],
  );
  const { kwh, costCents, centsPerKwh } = totals;
  const monthSummaries = months.map(
    (month) => `${formatMonthName(month.monthKey)} ${formatValue(getValue(month))}`,
  );

  return (
    <Card>
      <StatRow
        stats={[
          { value: formatNumber(kwh, kwh < 100 ? 'compact' : 'whole'), label: 'Total kWh' },
          { value: costCents === null ? UNKNOWN : formatCents(costCents), label: 'Spent' },
          {
            value: centsPerKwh === null ? UNKNOWN : formatEnergyPrice(centsPerKwh),
            label: 'Per kWh',
          },
        ]}
      />
      <View style={styles.titleRow}>
        <AppText variant="sectionLabel" tone="tertiary">
          {title}
        </AppText>
        <TextButton label={switchLabel} onPress={() => setShowsCost(!showsCost)} />
      </View>
      <BarChart
        bars={months.map((month) => ({
          label: formatShortMonthName(month.monthKey),
          value: getValue(month),
          valueLabel: getValue(month) > 0 ? formatBarValue(getValue(month)) : undefined,
        }))}
        highlightedIndex={CHART_MONTH_COUNT - 1}
        summary={`${title}: ${monthSummaries.join(', ')}`}
      />
      {locations.length > 1 && centsPerKwh !== null && <LocationPrices locations={locations} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
