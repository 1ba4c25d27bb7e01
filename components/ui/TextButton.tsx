import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@constants/theme';

import { AppText, type TextVariant } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { TextTone } from './useTextColor';

interface TextButtonProps extends Action {
  variant?: TextVariant;
  tone?: TextTone;
  isUnderlined?: boolean;
  'aria-label'?: string;
}

/** Takes the height of one line of text in the layout, yet has a full-size touch target. */
export function TextButton({
  label,
  onPress,
  icon,
  variant = 'action',
  tone = 'accent',
  isUnderlined = false,
  'aria-label': ariaLabel = label,
}: TextButtonProps) {
  return (
    <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText
        variant={variant}
        tone={tone}
        style={[styles.label, isUnderlined && styles.underline]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
  underline: { textDecorationLine: 'underline' },
});
