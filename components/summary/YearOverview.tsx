import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import type { YearFigures } from '@lib/domain/annualSummary/yearFigures';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getFullName } from '@lib/domain/vehicle';
import { formatCents, formatNumber } from '@lib/format/formatNumber';
import { describeDistancePeriod } from '@lib/format/summaryText';

interface YearOverviewProps {
  vehicle: Vehicle;
  figures: YearFigures;
}

function Stat({ value, label }: { value: string; label: string }) {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="stat" tone="onFill">
        {value}
      </AppText>
      <AppText variant="detail" tone="onFill">
        {label}
      </AppText>
    </View>
  );
}

export function YearOverview({ vehicle, figures }: YearOverviewProps) {
  const { fill } = usePalette();
  const { unit, yearDistance, spentCents, serviceCount, diagnosisCount } = figures;
  return (
    <View style={[styles.card, { backgroundColor: fill.accent }]}>
      <AppText variant="rowTitle" tone="onFill" numberOfLines={2}>
        {getFullName(vehicle)}
      </AppText>
      <View accessible>
        {yearDistance ? (
          <AppText variant="figure" tone="onFill">
            {formatNumber(yearDistance.distance)}
            <AppText variant="cardTitle" tone="onFill" style={styles.unit}>
              {' '}
              {unit}
            </AppText>
          </AppText>
        ) : (
          <AppText variant="screenTitle" tone="onFill">
            Distance unknown
          </AppText>
        )}
        <AppText variant="detail" tone="onFill">
          {yearDistance
            ? `Driven ${describeDistancePeriod(yearDistance)}`
            : 'Too few odometer readings cover this year.'}
        </AppText>
      </View>
      <View style={[styles.stats, { borderColor: fill.translucent }]}>
        {spentCents !== null && <Stat value={formatCents(spentCents)} label="Spent" />}
        <Stat
          value={formatNumber(serviceCount)}
          label={serviceCount === 1 ? 'Service' : 'Services'}
        />
        <Stat
          value={formatNumber(diagnosisCount)}
          label={diagnosisCount === 1 ? 'Diagnosis' : 'Diagnoses'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.vehicleCard },
  unit: { letterSpacing: 0 },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  stat: { flexGrow: 1 },
});
