import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { BarChart } from '@components/ui/BarChart';
import { Card } from '@components/ui/Card';
import { StatRow } from '@components/ui/StatRow';
import { TextButton } from '@components/ui/TextButton';
import { CHARGING_LOCATIONS } from '@constants/chargingLocations';
import { spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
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

interface ChargingSummaryProps {
  sessions: readonly ChargingSession[];
  /** The chart ends with this date's month. */
  latestDate: CalendarDate;
}

const CHART_MONTH_COUNT = 6;
const UNKNOWN = '–';

const formatCost = ({ costCents }: ChargingTotals) =>
  costCents === null ? UNKNOWN : formatCents(costCents);
const formatPrice = ({ centsPerKwh }: ChargingTotals) =>
  centsPerKwh === null ? UNKNOWN : formatEnergyPrice(centsPerKwh);

const ENERGY_METRIC = {
  title: 'Energy by month',
  switchLabel: 'Show cost',
  getValue: (totals: ChargingTotals) => totals.kwh,
  formatValue: formatEnergy,
};
const COST_METRIC = {
  title: 'Cost by month',
  switchLabel: 'Show energy',
  getValue: (totals: ChargingTotals) => totals.costCents ?? 0,
  formatValue: formatCents,
};

export function ChargingSummary({ sessions, latestDate }: ChargingSummaryProps) {
  const { border } = usePalette();
  const [showsCost, setShowsCost] = useState(false);
  const { title, switchLabel, getValue, formatValue } = showsCost ? COST_METRIC : ENERGY_METRIC;
  const { totals, months, locations } = useMemo(
    () => ({
      totals: calculateChargingTotals(sessions),
      months: listMonthlyTotals(sessions, latestDate, CHART_MONTH_COUNT),
      locations: listLocationTotals(sessions),
    }),
    [sessions, latestDate],
  );
  const monthSummaries = months.map(
    (month) => `${formatMonthName(month.monthKey)} ${formatValue(getValue(month))}`,
  );

  return (
    <Card>
      <StatRow
        stats={[
          { value: formatNumber(totals.kwh), label: 'Total kWh' },
          { value: formatCost(totals), label: 'Spent' },
          { value: formatPrice(totals), label: 'Per kWh' },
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
        }))}
        highlightedIndex={CHART_MONTH_COUNT - 1}
        summary={`${title}: ${monthSummaries.join(', ')}`}
      />
      {totals.centsPerKwh !== null && (
        <View style={[styles.locations, { borderColor: border }]}>
          {locations.map((location) => (
            <View key={location.locationType} accessible style={styles.location}>
              <AppText variant="caption" tone="supporting">
                {CHARGING_LOCATIONS[location.locationType].label}
              </AppText>
              <AppText variant="label">
                {location.centsPerKwh === null ? UNKNOWN : `${formatPrice(location)}/kWh`}
              </AppText>
            </View>
          ))}
        </View>
      )}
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
  locations: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  location: { flexGrow: 1 },
});
