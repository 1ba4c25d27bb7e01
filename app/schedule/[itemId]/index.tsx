import { useLocalSearchParams } from 'expo-router';

import { RecordRoute } from '@components/records/RecordRoute';
import { ScheduleItemScreen } from '@components/schedule/ScheduleItemScreen';

export default function ScheduleItemRoute() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <RecordRoute collection="scheduleItems" recordId={itemId}>
      {(item, vehicle) => <ScheduleItemScreen vehicle={vehicle} item={item} />}
    </RecordRoute>
  );
}
