import type { Palette, Tone } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

export type TextTone = keyof Palette['text'] | Tone;

export function useTextColor(tone: TextTone): string {
  const { text, tones } = usePalette();
  switch (tone) {
    case 'primary':
    case 'supporting':
    case 'tertiary':
    case 'onFill':
      return text[tone];
    default:
      return tones[tone].text;
  }
}
