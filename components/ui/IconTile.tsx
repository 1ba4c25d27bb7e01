import { StyleSheet, View } from 'react-native';

import type { IconName } from '@constants/icons';
import { radius, type Tone } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `large` is the circle above an empty state or a prompt. */
  size?: 'regular' | 'large';
}

const ICON_SIZES = { regular: 22, large: 32 };

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps) {
  const { tones } = usePalette();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={ICON_SIZES[size]} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: radius.tile },
  large: { width: 64, height: 64, borderRadius: radius.pill },
});
