import { useLocalSearchParams } from 'expo-router';

import { SoftwareUpdateScreen } from '@components/ev/SoftwareUpdateScreen';
import { RecordRoute } from '@components/records/RecordRoute';

export default function SoftwareUpdateRoute() {
  const { updateId } = useLocalSearchParams<{ updateId: string }>();
  return (
    <RecordRoute collection="softwareUpdates" recordId={updateId}>
      {(update) => <SoftwareUpdateScreen update={update} />}
    </RecordRoute>
  );
}
