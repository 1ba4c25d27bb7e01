import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { CHARGING_LOCATIONS } from '@constants/chargingLocations';
import { spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import type { LocationChargingTotals } from '@lib/domain/charging';
import { formatEnergyPrice } from '@lib/format/formatEv';

interface LocationPricesProps {
  locations: readonly LocationChargingTotals[];
}

function formatPrice(centsPerKwh: number | null): string {
  if (centsPerKwh === null) return 'Unknown';
  return centsPerKwh === 0 ? 'Free' : `${formatEnergyPrice(centsPerKwh)}/kWh`;
}

export function LocationPrices({ locations }: LocationPricesProps) {
  const { border } = usePalette();
  return (
    <View style={[styles.row, { borderColor: border }]}>
      {locations.map(({ locationType, centsPerKwh }) => (
        <View key={locationType} accessible style={styles.location}>
          <AppText variant="caption" tone="supporting">
            {CHARGING_LOCATIONS[locationType].label}
          </AppText>
          <AppText variant="label">{formatPrice(centsPerKwh)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  location: { flexGrow: 1 },
});
