import { StyleSheet, View } from 'react-native';

import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Footnote } from '@components/ui/Footnote';
import { Notice } from '@components/ui/Notice';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { StatRow } from '@components/ui/StatRow';
import { spacing } from '@constants/theme';
import { useRateOverrides } from '@hooks/useMileageRates';
import { useRecordingStatus, useTracking } from '@hooks/useTracking';
import { applyRate, getRateOnDate } from '@lib/domain/mileageRate';
import { type OpenTrip, toTrackedDistance } from '@lib/domain/openTrip';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getTrackTotals } from '@lib/domain/trackDistance';
import { getShortName } from '@lib/domain/vehicle';
import { formatCents } from '@lib/format/formatNumber';
import { formatElapsedTime } from '@lib/format/formatTrip';

import { BridgedGapNotice } from './BridgedGapNotice';
import { DistanceRing } from './DistanceRing';
import { LocationProblemNotice } from './LocationProblemNotice';
import { useAutoTrack } from './useAutoTrack';

interface RecordingScreenProps {
  openTrip: OpenTrip;
  vehicle: Vehicle;
}

const SIGNAL_BADGES = {
  searching: { label: 'Searching', tone: 'neutral', icon: 'crosshairs-question' },
  good: { label: 'GPS good', tone: 'success', icon: 'crosshairs-gps' },
  lost: { label: 'No signal', tone: 'warning', icon: 'crosshairs-off' },
} as const;

const SIGNAL_MESSAGES = {
  searching: 'Waiting for a GPS signal. It comes fastest outdoors.',
  lost: 'Waiting for the signal to return. The gap will be measured as a straight line.',
};

export function RecordingScreen({ openTrip, vehicle }: RecordingScreenProps) {
  const { unit } = vehicle;
  const { nowMs, signal, problem } = useRecordingStatus();
  const { isBusy, setTracking } = useAutoTrack(vehicle.id);
  const { distanceMeters, bridgedMeters } = getTrackTotals(useTracking((state) => state.track));
  const distance = toTrackedDistance(distanceMeters, unit);
  const rate = getRateOnDate(openTrip.date, useRateOverrides());
  const { deductionCents } = applyRate({ distance, unit, isBusiness: true }, rate);

  function renderNotice() {
    if (problem) return <LocationProblemNotice problem={problem} />;
    if (signal === 'good') return <BridgedGapNotice bridgedMeters={bridgedMeters} unit={unit} />;
    return (
      <Notice isAlert tone="accent" icon="satellite-variant" message={SIGNAL_MESSAGES[signal]} />
    );
  }

  return (
    <StackScreen
      title="Tracking"
      backButton="minimize"
      headerTrailing={<Badge {...SIGNAL_BADGES[signal]} />}
      footer={
        <Button label="Stop" icon="stop" isBusy={isBusy} onPress={() => void setTracking(false)} />
      }
    >
      <View style={styles.content}>
        <DistanceRing distance={distance} unit={unit} isActive={signal === 'good'} />
        {renderNotice()}
        <Card>
          <StatRow
            align="center"
            stats={[
              { label: 'Time', value: formatElapsedTime(nowMs - openTrip.startedAtMs) },
              { label: 'If business', value: formatCents(deductionCents) },
              { label: 'Vehicle', value: getShortName(vehicle) },
            ]}
          />
        </Card>
        <Footnote>
          You can lock your phone. Only the distance is kept when you save, not the route.
        </Footnote>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
