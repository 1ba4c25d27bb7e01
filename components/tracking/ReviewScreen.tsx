import { showMileageTab } from '@components/mileage/showMileageTab';
import { TripForm } from '@components/trips/TripForm';
import { Footnote } from '@components/ui/Footnote';
import { Notice } from '@components/ui/Notice';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRuntime } from '@context/RuntimeContext';
import { type Measurement, type OpenTrip, toTrackedDistance } from '@lib/domain/openTrip';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';
import { formatCount, formatDistance } from '@lib/format/formatNumber';
import { joinDetails } from '@lib/format/joinDetails';
import { createTripFormValues } from '@lib/forms/tripForm';
import { discardOpenTrip, saveTrackedTrip } from '@stores/trackingActions';

import { BridgedGapNotice } from './BridgedGapNotice';

interface ReviewScreenProps {
  openTrip: OpenTrip;
  measurement: Measurement;
  vehicle: Vehicle;
}

export function ReviewScreen({ openTrip, measurement, vehicle }: ReviewScreenProps) {
  const runtime = useRuntime();
  const { confirm } = useOverlays();
  const distance = toTrackedDistance(measurement.distanceMeters, vehicle.unit);
  const distanceText = formatDistance(distance, vehicle.unit, 'tenths');
  const minuteCount = Math.ceil((measurement.endedAtMs - openTrip.startedAtMs) / 60_000);

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this drive?',
      message: `The ${distanceText} won't be added to your log.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardOpenTrip(runtime);
    return isConfirmed;
  }

  return (
    <TripForm
      title="Review drive"
      vehicle={vehicle}
      initialValues={createTripFormValues({ date: openTrip.date, distance })}
      saveTrip={(fields) => saveTrackedTrip(runtime, fields)}
      onSaved={showMileageTab}
      deleteAction={{ label: 'Discard drive', onPress: confirmAndDiscard }}
    >
      <Footnote icon="crosshairs-gps">
        {joinDetails(
          `Measured ${distanceText} in ${formatCount(minuteCount, 'minute')}`,
          getShortName(vehicle),
        )}
      </Footnote>
      {measurement.wasInterrupted && (
        <Notice
          tone="warning"
          title="Tracking was interrupted"
          message="This is the distance up to the last signal. Correct it if you drove further."
        />
      )}
      <BridgedGapNotice bridgedMeters={measurement.bridgedMeters} unit={vehicle.unit} />
    </TripForm>
  );
}
