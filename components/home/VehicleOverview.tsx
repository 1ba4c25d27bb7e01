import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useOdometerSheet } from '@components/odometer/useOdometerSheet';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { Touchable } from '@components/ui/Touchable';
import { getVehicleIcon } from '@components/vehicles/vehicleIcon';
import { POWERTRAIN_LABELS } from '@constants/powertrains';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { useIsReadOnly } from '@hooks/usePlan';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import { getCurrentOdometer } from '@lib/domain/odometer';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getFullName } from '@lib/domain/vehicle';
import { formatAge } from '@lib/format/formatDate';
import { formatNumber } from '@lib/format/formatNumber';

export function VehicleOverview({ vehicle }: { vehicle: Vehicle }) {
  const { fill } = usePalette();
  const { odometerEntries, today } = useVehicleStatus(vehicle);
  const isReadOnly = useIsReadOnly(vehicle.id);
  const openOdometerSheet = useOdometerSheet(vehicle);
  const [latestEntry] = odometerEntries;

  return (
    <View style={[styles.card, { backgroundColor: fill.accent }]}>
      <Touchable
        accessibilityHint="Edits the vehicle"
        onPress={() => router.push(`/vehicles/${vehicle.id}/edit`)}
        style={styles.nameRow}
      >
        <View style={styles.name}>
          <AppText variant="cardTitle" tone="onFill" numberOfLines={3}>
            {getFullName(vehicle)}
          </AppText>
          <AppText variant="detail" tone="onFill">
            {POWERTRAIN_LABELS[vehicle.powertrain]}
          </AppText>
        </View>
        <View style={[styles.iconTile, { backgroundColor: fill.translucent }]}>
          <Icon name={getVehicleIcon(vehicle)} size={26} tone="onFill" />
        </View>
      </Touchable>
      <View style={styles.odometerRow}>
        <Touchable
          accessibilityHint="Lists the readings"
          onPress={() => router.push('/odometer')}
          style={styles.odometer}
        >
          <View style={styles.figure}>
            <AppText variant="figure" tone="onFill">
              {formatNumber(getCurrentOdometer(odometerEntries))}
            </AppText>
            <AppText variant="cardTitle" tone="onFill" maxFontSizeMultiplier={1.2}>
              {vehicle.unit}
            </AppText>
          </View>
          <View style={styles.age}>
            <AppText variant="detail" tone="onFill">
              {latestEntry ? `Updated ${formatAge(latestEntry.date, today)}` : 'No reading yet'}
            </AppText>
            <Icon name="chevron-right" size={16} tone="onFill" />
          </View>
        </Touchable>
        {!isReadOnly && (
          <Button
            label="Update"
            aria-label="Update odometer"
            icon="counter"
            variant="onFill"
            size="small"
            onPress={openOdometerSheet}
            style={styles.updateButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 18, borderRadius: radius.vehicleCard },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
  iconTile: { padding: 9, borderRadius: radius.tile },
  odometerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  age: { flexDirection: 'row', alignItems: 'center' },
  // The button keeps its own width beside the odometer, and fills the line when it wraps.
  odometer: { flexGrow: 100 },
  updateButton: { flexGrow: 1, paddingHorizontal: spacing.lg, borderRadius: radius.pill },
});
