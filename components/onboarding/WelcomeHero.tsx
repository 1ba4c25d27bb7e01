import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { POWERTRAIN_ICONS } from '@constants/powertrains';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { POWERTRAINS } from '@contracts/common';

import logo from '../../assets/splash-icon.png';

export function WelcomeHero() {
  const { fill } = usePalette();
  return (
    <View style={[styles.hero, { backgroundColor: fill.accent }]}>
      <Image aria-hidden alt="" source={logo} contentFit="contain" style={styles.logo} />
      <View>
        <AppText role="heading" variant="figure" tone="onFill" align="center">
          Milewright
        </AppText>
        <AppText tone="onFill" align="center">
          Car care for whatever you drive
        </AppText>
      </View>
      <View style={styles.powertrains}>
        {POWERTRAINS.map((powertrain) => (
          <View key={powertrain} style={[styles.tile, { backgroundColor: fill.translucent }]}>
            <Icon name={POWERTRAIN_ICONS[powertrain]} tone="onFill" />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.vehicleCard,
  },
  // It takes only the height that is left, so that a small phone need not scroll.
  logo: { flex: 1, width: 160, maxHeight: 160 },
  powertrains: { flexDirection: 'row', gap: spacing.xs },
  tile: { padding: spacing.sm, borderRadius: radius.tile },
});
