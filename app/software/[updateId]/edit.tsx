import { useLocalSearchParams } from 'expo-router';

import { SoftwareUpdateForm } from '@components/ev/SoftwareUpdateForm';
import { RecordRoute } from '@components/records/RecordRoute';

export default function EditSoftwareUpdateRoute() {
  const { updateId } = useLocalSearchParams<{ updateId: string }>();
  return (
    <RecordRoute collection="softwareUpdates" recordId={updateId}>
      {(update, vehicle) => <SoftwareUpdateForm vehicle={vehicle} update={update} />}
    </RecordRoute>
  );
}
