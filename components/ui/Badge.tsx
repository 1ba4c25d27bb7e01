import { StyleSheet, View } from 'react-native';

import type { IconName } from '@constants/icons';
import { radius, spacing, type Tone } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tones } = usePalette();
  // The outer row keeps the pill at its content's size in any parent.
  return (
    <View style={styles.wrapper}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
});
