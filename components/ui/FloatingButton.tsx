import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, PAGE_INSET, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import type { Action } from './Button';
import { IconButton } from './IconButton';

const DIAMETER = 60;

/** The padding that lets the end of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + 2 * spacing.lg;

export function FloatingButton({ label, icon = 'plus', onPress }: Action) {
  const { fill } = usePalette();
  return (
    <IconButton
      label={label}
      icon={icon}
      onPress={onPress}
      size={30}
      tone="onFill"
      style={[styles.button, { backgroundColor: fill.accent }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: PAGE_INSET,
    bottom: spacing.lg,
    width: DIAMETER,
    height: DIAMETER,
    boxShadow: FLOATING_SHADOW,
  },
});
