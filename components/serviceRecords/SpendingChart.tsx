import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { ProgressBar } from '@components/ui/ProgressBar';
import { SERVICE_CATEGORY_LABELS } from '@constants/serviceCategories';
import { spacing } from '@constants/theme';
import type { CategorySpending } from '@lib/domain/spending';
import { formatCents } from '@lib/format/formatNumber';

interface SpendingChartProps {
  /** Largest first. */
  spending: readonly CategorySpending[];
}

export function SpendingChart({ spending }: SpendingChartProps) {
  const largestCents = Math.max(1, spending[0]?.amountCents ?? 0);
  return (
    <View style={styles.chart}>
      {spending.map(({ category, amountCents }) => (
        <View key={category} accessible style={styles.row}>
          <AppText variant="detail" tone="supporting" style={styles.label}>
            {SERVICE_CATEGORY_LABELS[category]}
          </AppText>
          <View style={styles.bar}>
            <ProgressBar fraction={amountCents / largestCents} />
          </View>
          <AppText variant="label" align="right" style={styles.amount}>
            {formatCents(amountCents)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: 68 },
  bar: { flex: 1 },
  amount: { minWidth: 68, fontVariant: ['tabular-nums'] },
});
