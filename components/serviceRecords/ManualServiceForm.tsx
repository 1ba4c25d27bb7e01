import { router } from 'expo-router';

import { useToday } from '@hooks/useClock';
import { useRecords } from '@hooks/useData';
import type { Completion, ServiceRecord } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import {
  createCompletionValues,
  createEmptyServiceValues,
  toServiceFormValues,
} from '@lib/forms/serviceFormValues';

import { ServiceRecordForm } from './ServiceRecordForm';

interface ManualServiceFormProps {
  vehicle: Vehicle;
  record?: ServiceRecord;
  completion?: Completion;
}

const SCAN_ACTION = { label: 'Scan', onPress: () => router.replace('/service-records/scan') };

/** Opens the service form on a record to edit, on a completion to add a cost to, or empty. */
export function ManualServiceForm(props: ManualServiceFormProps) {
  const { vehicle, record, completion } = props;
  const today = useToday();
  const scheduleItems = useRecords(vehicle.id, 'scheduleItems');

  if (record) {
    const values = toServiceFormValues(record, vehicle.unit, scheduleItems);
    return <ServiceRecordForm {...props} title="Edit service" initialValues={values} />;
  }
  if (completion) {
    const values = createCompletionValues(completion, vehicle.unit, scheduleItems);
    return <ServiceRecordForm {...props} title="Log the cost" initialValues={values} />;
  }
  return (
    <ServiceRecordForm
      {...props}
      title="Add service"
      headerAction={SCAN_ACTION}
      initialValues={createEmptyServiceValues(today)}
    />
  );
}
