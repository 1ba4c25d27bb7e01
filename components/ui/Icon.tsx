import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from '@constants/icons';

import { type TextTone, useTextColor } from './useTextColor';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, tone = 'supporting', color }: IconProps) {
  const toneColor = useTextColor(tone);
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
