import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { IconTile } from '@components/ui/IconTile';
import type { IconName } from '@constants/icons';
import { FREE_MONTHLY_QUOTA } from '@constants/limits';
import { spacing } from '@constants/theme';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'car-multiple',
    title: 'Every vehicle you own',
    detail: 'Each with its own schedule and history',
  },
  {
    icon: 'camera-outline',
    title: 'Unlimited diagnoses and receipts',
    detail: `Free includes ${FREE_MONTHLY_QUOTA} of each a month`,
  },
  { icon: 'crosshairs-gps', title: 'GPS mileage', detail: 'Start, drive, stop' },
  {
    icon: 'chart-box-outline',
    title: 'Your year in review',
    detail: 'Spending, recurring problems, what comes next',
  },
];

interface ProBenefitsProps {
  subtitle: string;
}

export function ProBenefits({ subtitle }: ProBenefitsProps) {
  return (
    <View style={styles.benefits}>
      <View style={styles.heading}>
        <AppText role="heading" variant="tabTitle" style={styles.title}>
          Milewright{' '}
          <AppText variant="tabTitle" tone="accent" style={styles.title}>
            Pro
          </AppText>
        </AppText>
        <AppText tone="supporting">{subtitle}</AppText>
      </View>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="detail" tone="supporting">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 14, marginBottom: spacing.lg },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  title: { fontSize: 34, lineHeight: 40 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1 },
});
