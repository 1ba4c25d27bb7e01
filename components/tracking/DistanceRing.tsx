import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import type { DistanceUnit } from '@contracts/common';
import { formatNumber } from '@lib/format/formatNumber';
import { UNIT_NAMES } from '@lib/format/formatTrip';

interface DistanceRingProps {
  distance: number;
  unit: DistanceUnit;
  /** Without a signal the ring is gray. */
  isActive: boolean;
}

const MAX_DIAMETER = 288;
const MAX_WINDOW_HEIGHT_SHARE = 0.36;
const FIGURE_SHARE = 0.24;

export function DistanceRing({ distance, unit, isActive }: DistanceRingProps) {
  const { tint, mark } = usePalette().tones[isActive ? 'accent' : 'neutral'];
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE);
  const fontSize = Math.round(diameter * FIGURE_SHARE);
  return (
    <View
      accessible
      style={[styles.halo, { width: diameter, height: diameter, borderColor: tint }]}
    >
      <View style={[styles.ring, { borderColor: mark }]}>
        <AppText
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.15 }}
        >
          {formatNumber(distance, 'tenths')}
        </AppText>
        <AppText variant="sectionLabel" tone="tertiary" maxFontSizeMultiplier={1.3}>
          {UNIT_NAMES[unit]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', borderWidth: 14, borderRadius: radius.pill },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 10,
    borderRadius: radius.pill,
  },
});
