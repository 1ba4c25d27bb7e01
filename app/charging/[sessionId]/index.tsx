import { useLocalSearchParams } from 'expo-router';

import { ChargingSessionScreen } from '@components/ev/ChargingSessionScreen';
import { RecordRoute } from '@components/records/RecordRoute';

export default function ChargingSessionRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <RecordRoute collection="chargingSessions" recordId={sessionId}>
      {(session) => <ChargingSessionScreen session={session} />}
    </RecordRoute>
  );
}
