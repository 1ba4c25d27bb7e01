import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@constants/icons';
import { MIN_TOUCH_SIZE, type Palette, radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'danger' | 'dangerTinted' | 'text' | 'onFill';

/** A labelled command that a component renders in its own style. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'small';
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous without the row around it. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const TEXT_VARIANTS = { large: 'button', medium: 'bodyStrong', small: 'action' } as const;

function getColors({ fill, text, tones, border }: Palette, variant: ButtonVariant | 'disabled') {
  return {
    primary: { background: fill.accent, content: text.onFill },
    tinted: { background: tones.accent.tint, content: tones.accent.text },
    danger: { background: fill.danger, content: text.onFill },
    dangerTinted: { background: tones.danger.tint, content: tones.danger.text },
    text: { background: 'transparent', content: tones.accent.text },
    onFill: { background: text.onFill, content: fill.accent },
    disabled: { background: border, content: text.supporting },
  }[variant];
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const { background, content } = getColors(usePalette(), isDisabled ? 'disabled' : variant);
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        variant !== 'text' && { backgroundColor: background },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText
        variant={TEXT_VARIANTS[size]}
        align="center"
        style={[styles.label, { color: content }]}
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
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.lg },
  medium: { minHeight: 46, paddingHorizontal: spacing.md },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
