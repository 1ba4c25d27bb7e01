import { useLocalSearchParams } from 'expo-router';

import { ChargingSessionForm } from '@components/ev/ChargingSessionForm';
import { RecordRoute } from '@components/records/RecordRoute';

export default function EditChargingSessionRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <RecordRoute collection="chargingSessions" recordId={sessionId}>
      {(session, vehicle) => <ChargingSessionForm vehicle={vehicle} session={session} />}
    </RecordRoute>
  );
}
