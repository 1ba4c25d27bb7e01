import { useLocalSearchParams } from 'expo-router';

import { RangeReadingForm } from '@components/ev/RangeReadingForm';
import { RecordRoute } from '@components/records/RecordRoute';

export default function EditRangeReadingRoute() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  return (
    <RecordRoute collection="rangeReadings" recordId={readingId}>
      {(reading, vehicle) => <RangeReadingForm vehicle={vehicle} reading={reading} />}
    </RecordRoute>
  );
}
