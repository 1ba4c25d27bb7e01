import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  fraction: number;
  tone?: Tone;
  /** Omit when the text beside the bar says the same; screen readers then skip the bar. */
  label?: string;
}

export function ProgressBar({ fraction, tone = 'accent', label }: ProgressBarProps) {
  const { border, tones } = usePalette();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].mark }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
