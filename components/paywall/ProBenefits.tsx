import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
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

/** On a shorter screen the full list would push the plans out of view. */
const MIN_FULL_LIST_HEIGHT = 760;

interface ProBenefitsProps {
  subtitle: string;
}

export function ProBenefits({ subtitle }: ProBenefitsProps) {
  const isCompact = useWindowDimensions().height < MIN_FULL_LIST_HEIGHT;
  const titleStyle = !isCompact && styles.largeTitle;
  return (
    <View style={isCompact ? styles.compactList : styles.fullList}>
      <View style={styles.heading}>
        <AppText role="heading" variant="tabTitle" style={titleStyle}>
          Milewright{' '}
          <AppText variant="tabTitle" tone="accent" style={titleStyle}>
            Pro
          </AppText>
        </AppText>
        <AppText variant={isCompact ? 'detail' : 'body'} tone="supporting">
          {subtitle}
        </AppText>
      </View>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          {isCompact ? <Icon name={icon} tone="accent" /> : <IconTile icon={icon} />}
          <View style={styles.text}>
            <AppText variant={isCompact ? 'bodyStrong' : 'rowTitle'}>{title}</AppText>
            {!isCompact && (
              <AppText variant="detail" tone="supporting">
                {detail}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fullList: { gap: spacing.lg, marginBottom: spacing.lg },
  compactList: { gap: spacing.sm, marginBottom: spacing.xs },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  largeTitle: { fontSize: 34, lineHeight: 40 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1 },
});
