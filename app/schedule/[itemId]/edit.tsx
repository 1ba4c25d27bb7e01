import { useLocalSearchParams } from 'expo-router';

import { RecordRoute } from '@components/records/RecordRoute';
import { ScheduleItemForm } from '@components/schedule/ScheduleItemForm';

export default function EditScheduleItemRoute() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <RecordRoute collection="scheduleItems" recordId={itemId}>
      {(item, vehicle) => <ScheduleItemForm vehicle={vehicle} item={item} />}
    </RecordRoute>
  );
}
