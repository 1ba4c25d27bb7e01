import { Text, type TextProps } from 'react-native';

import { typography } from '@constants/theme';

import { type TextTone, useTextColor } from './useTextColor';

export type TextVariant = keyof typeof typography;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

// Display sizes are already large; doubling them would leave one word a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  tabTitle: 1.3,
  screenTitle: 1.4,
  stat: 1.4,
};

export function AppText({
  variant = 'body',
  tone = 'primary',
  align,
  style,
  ...props
}: AppTextProps) {
  const color = useTextColor(tone);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
