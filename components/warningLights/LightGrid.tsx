import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Touchable } from '@components/ui/Touchable';
import { PAGE_INSET, spacing } from '@constants/theme';
import { LAMP_STYLES } from '@constants/warningLights/lampStyles';
import type { LampColor } from '@constants/warningLights/warningLight';
import type { GuideEntry } from '@lib/domain/warningLightGuide';

import { Lamp } from './Lamp';

interface LightGridProps {
  color: LampColor;
  lights: readonly GuideEntry[];
}

/** Fits the longest word of a name, with the tile's padding, at the normal text size. */
const MIN_TILE_WIDTH = 92;

export function LightGrid({ color, lights }: LightGridProps) {
  const { width, fontScale } = useWindowDimensions();
  if (lights.length === 0) return null;

  const columnCount = Math.floor((width - 2 * PAGE_INSET) / (MIN_TILE_WIDTH * fontScale));
  const tileStyle = { width: `${100 / Math.max(1, columnCount)}%` } as const;
  const { label, hint } = LAMP_STYLES[color];
  return (
    <>
      <SectionHeader title={label} detail={hint} />
      <View style={styles.grid}>
        {lights.map((light) => (
          <Touchable
            key={light.id}
            accessibilityHint={`${label}. ${light.shape}.`}
            onPress={() => router.push(`/warning-lights/${light.id}`)}
            style={[styles.tile, tileStyle]}
          >
            <Lamp aria-hidden light={light} symbolSize={46} style={styles.lamp} />
            <AppText variant="label" align="center">
              {light.name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  tile: { gap: 6, paddingHorizontal: spacing.xs },
  lamp: { height: 76 },
});
