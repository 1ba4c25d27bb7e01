import { StyleSheet, View, type ViewProps } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Leave undefined for a chip that is a plain button. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
}

export function Chip({ label, icon, onPress, isSelected, selectionRole = 'checkbox' }: ChipProps) {
  const { card, border, tones } = usePalette();
  const tone = isSelected ? 'accent' : 'supporting';
  const shownIcon = isSelected ? 'check' : icon;
  const colors = isSelected
    ? { backgroundColor: tones.accent.tint, borderColor: tones.accent.mark }
    : { backgroundColor: card, borderColor: border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, colors]}>
        {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ style, ...props }: ViewProps) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
