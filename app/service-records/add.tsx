import { useLocalSearchParams } from 'expo-router';

import { RecordRoute } from '@components/records/RecordRoute';
import { ManualServiceForm } from '@components/serviceRecords/ManualServiceForm';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function AddServiceRecordRoute() {
  const { completionId } = useLocalSearchParams<{ completionId?: string }>();
  if (completionId) {
    return (
      <RecordRoute collection="completions" recordId={completionId}>
        {(completion, vehicle) => <ManualServiceForm vehicle={vehicle} completion={completion} />}
      </RecordRoute>
    );
  }
  return (
    <ActiveVehicleRoute title="Add service">
      {(vehicle) => <ManualServiceForm vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
