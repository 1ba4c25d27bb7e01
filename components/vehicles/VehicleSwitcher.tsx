import { StyleSheet } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { Touchable } from '@components/ui/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';

import { getVehicleIcon } from './vehicleIcon';
import { VehicleSwitcherSheet } from './VehicleSwitcherSheet';

export function VehicleSwitcher({ vehicle }: { vehicle: Vehicle }) {
  const { card, border } = usePalette();
  const { openSheet } = useOverlays();
  const name = getShortName(vehicle);
  return (
    <Touchable
      aria-label={`${name}, switch vehicle`}
      onPress={() => openSheet((close) => <VehicleSwitcherSheet onClose={close} />)}
      style={[styles.pill, { backgroundColor: card, borderColor: border }]}
    >
      <Icon name={getVehicleIcon(vehicle)} size={18} tone="accent" />
      <AppText variant="action" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={18} tone="tertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
