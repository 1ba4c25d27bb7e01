import { useLocalSearchParams } from 'expo-router';

import { RangeReadingScreen } from '@components/ev/RangeReadingScreen';
import { RecordRoute } from '@components/records/RecordRoute';

export default function RangeReadingRoute() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  return (
    <RecordRoute collection="rangeReadings" recordId={readingId}>
      {(reading, vehicle) => <RangeReadingScreen reading={reading} unit={vehicle.unit} />}
    </RecordRoute>
  );
}
