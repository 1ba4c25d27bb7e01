import { router } from 'expo-router';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { FREE_MONTHLY_QUOTA } from '@constants/limits';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { useRemainingQuota } from '@hooks/usePlan';
import type { QuotaName } from '@lib/domain/plan';

interface QuotaMeterProps {
  quotaName: QuotaName;
}

const QUOTA_LABELS: Record<QuotaName, string> = {
  diagnoses: 'diagnoses',
  extractions: 'receipt scans',
};

// The meter is pinned, so at twice the size it would cover the screen's content.
const MAX_FONT_SCALE = 1.4;

/** Shows nothing on Pro, which has no quota. */
export function QuotaMeter({ quotaName }: QuotaMeterProps) {
  const { fill, border } = usePalette();
  const remainingCount = useRemainingQuota(quotaName);
  if (remainingCount === null) return null;

  if (remainingCount === 0) {
    return (
      <View style={styles.row}>
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="notice" style={styles.text}>
          You&apos;ve used this month&apos;s {FREE_MONTHLY_QUOTA} free {QUOTA_LABELS[quotaName]}.
        </AppText>
        <Button label="Upgrade" size="small" onPress={() => router.push('/paywall')} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant="notice"
        tone="supporting"
        style={styles.text}
      >
        {remainingCount} of {FREE_MONTHLY_QUOTA} left this month
      </AppText>
      <View style={styles.marks}>
        {range(FREE_MONTHLY_QUOTA).map((index) => (
          <View
            key={index}
            style={[
              styles.mark,
              { backgroundColor: index < remainingCount ? fill.accent : border },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  marks: { flexDirection: 'row', gap: spacing.xs },
  mark: { width: 20, height: 6, borderRadius: radius.pill },
});
