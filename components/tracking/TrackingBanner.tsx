import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { Touchable } from '@components/ui/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { useVehicleById } from '@hooks/useData';
import { useTracking } from '@hooks/useTracking';
import { toTrackedDistance } from '@lib/domain/openTrip';
import { getTrackTotals } from '@lib/domain/trackDistance';
import { formatDistance } from '@lib/format/formatNumber';

/** Leads to the open trip, and renders nothing without one. */
export function TrackingBanner() {
  const { fill } = usePalette();
  const openTrip = useTracking((state) => state.openTrip);
  const unit = useVehicleById(openTrip?.vehicleId)?.unit ?? 'mi';
  // Selecting the rounded distance spares a render for every fix.
  const distance = useTracking(({ track }) =>
    toTrackedDistance((openTrip?.measurement ?? getTrackTotals(track)).distanceMeters, unit),
  );
  if (!openTrip) return null;

  const isRecording = openTrip.measurement === null;
  return (
    <Touchable
      onPress={() => router.navigate('/tracking')}
      style={[styles.banner, { backgroundColor: fill.accent }]}
    >
      <Icon name={isRecording ? 'crosshairs-gps' : 'flag-checkered'} tone="onFill" />
      <AppText variant="action" tone="onFill" style={styles.label}>
        {isRecording ? 'Tracking your drive' : 'Review your drive'}
      </AppText>
      <AppText variant="amount" tone="onFill">
        {formatDistance(distance, unit, 'tenths')}
      </AppText>
      <Icon name="chevron-right" tone="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  label: { flex: 1 },
});
