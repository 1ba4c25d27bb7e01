import { useLocalSearchParams } from 'expo-router';

import { NoDriveScreen } from '@components/tracking/NoDriveScreen';
import { RecordingScreen } from '@components/tracking/RecordingScreen';
import { ReviewScreen } from '@components/tracking/ReviewScreen';
import { LoadingState } from '@components/ui/LoadingState';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { useVehicleById } from '@hooks/useData';
import { useLastDefined } from '@hooks/useLastDefined';
import { useTracking } from '@hooks/useTracking';

export default function TrackingRoute() {
  const wasTooShort = useLocalSearchParams<{ stopResult?: string }>().stopResult === 'tooShort';
  const isRecovered = useTracking((state) => state.isRecovered);
  const openTrip = useLastDefined(useTracking((state) => state.openTrip ?? undefined));
  const vehicle = useVehicleById(openTrip?.vehicleId);

  if (!isRecovered) {
    return (
      <StackScreen title="Tracking">
        <LoadingState label="Loading your drive" />
      </StackScreen>
    );
  }
  if (wasTooShort) return <NoDriveScreen reason="tooShort" />;
  if (!openTrip) return <NoDriveScreen reason="idle" />;
  if (!vehicle) return <NoDriveScreen reason="unreadableVehicle" />;
  if (!openTrip.measurement) return <RecordingScreen openTrip={openTrip} vehicle={vehicle} />;
  return <ReviewScreen openTrip={openTrip} measurement={openTrip.measurement} vehicle={vehicle} />;
}
