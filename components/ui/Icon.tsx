import createIconSet from '@expo/vector-icons/createIconSet';

import type { IconName } from '@constants/icons';

import glyphMap from '../../assets/icons/glyphMap.json';
import font from '../../assets/icons/icons.ttf';
import { type TextTone, useTextColor } from './useTextColor';

const Glyph = createIconSet(glyphMap, 'milewright-icons', font);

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
  return <Glyph aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
