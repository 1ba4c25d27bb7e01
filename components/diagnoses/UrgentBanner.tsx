import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

export function UrgentBanner() {
  const { fill } = usePalette();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: fill.danger }]}>
      <Icon name="alert-octagon" size={22} tone="onFill" />
      <AppText variant="rowTitle" tone="onFill" style={styles.text}>
        Stop driving if safe and seek help.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
});
