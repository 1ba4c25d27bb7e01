import { useLocalSearchParams } from 'expo-router';

import { RecordRoute } from '@components/records/RecordRoute';
import { ManualServiceForm } from '@components/serviceRecords/ManualServiceForm';

export default function EditServiceRecordRoute() {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  return (
    <RecordRoute collection="serviceRecords" recordId={recordId}>
      {(record, vehicle) => <ManualServiceForm vehicle={vehicle} record={record} />}
    </RecordRoute>
  );
}
