import { useLocalSearchParams } from 'expo-router';

import { RecordRoute } from '@components/records/RecordRoute';
import { ServiceRecordScreen } from '@components/serviceRecords/ServiceRecordScreen';

export default function ServiceRecordRoute() {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  return (
    <RecordRoute collection="serviceRecords" recordId={recordId}>
      {(record, vehicle) => <ServiceRecordScreen record={record} unit={vehicle.unit} />}
    </RecordRoute>
  );
}
