import { useLocalSearchParams } from 'expo-router';

import { HistoryScreen } from '@components/history/HistoryScreen';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function HistoryRoute() {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  return (
    <ActiveVehicleRoute
      title="History"
      emptyMessage="Its service records and diagnoses will be kept here."
      isTab
    >
      {(vehicle) => <HistoryScreen vehicle={vehicle} segmentName={segment} />}
    </ActiveVehicleRoute>
  );
}
