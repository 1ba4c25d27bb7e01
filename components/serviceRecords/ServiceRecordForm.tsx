import type { ReactNode } from 'react';

import { useOdometerConfirmation } from '@components/odometer/useOdometerConfirmation';
import { Columns } from '@components/ui/Columns';
import { FormDateField } from '@components/ui/form/FormDateField';
import { FormScreen } from '@components/ui/form/FormScreen';
import { FormTextField } from '@components/ui/form/FormTextField';
import type { StackHeaderProps } from '@components/ui/screen/StackScreen';
import { useRuntime } from '@context/RuntimeContext';
import { useToday } from '@hooks/useClock';
import { useVehicleStatus } from '@hooks/useVehicleStatus';
import type { Completion, ServiceRecord } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import {
  createServiceFormSchema,
  type ServiceFormOutput,
  type ServiceFormValues,
} from '@lib/forms/serviceForm';
import { createBaseRecord } from '@stores/recordActions';
import { saveServiceRecord } from '@stores/serviceRecordActions';

import { LineItemsField } from './LineItemsField';
import { ReceiptPhotoField } from './ReceiptPhotoField';
import { ScheduleItemsField } from './ScheduleItemsField';
import { TotalField } from './TotalField';
import { useDuplicateConfirmation } from './useDuplicateConfirmation';

interface ServiceRecordFormProps extends Pick<StackHeaderProps, 'title' | 'headerAction'> {
  vehicle: Vehicle;
  initialValues: ServiceFormValues;
  /** The record being edited. */
  record?: ServiceRecord;
  /** The "Mark done" entry that the new record replaces. */
  completion?: Completion;
  source?: ServiceRecord['source'];
  /** Shown above the fields, inside the form's context. */
  notice?: ReactNode;
}

/** The one form for a manual record, an edit and a scanned receipt. */
export function ServiceRecordForm({
  vehicle,
  initialValues,
  record,
  completion,
  source = 'manual',
  notice,
  ...headerProps
}: ServiceRecordFormProps) {
  const runtime = useRuntime();
  const today = useToday();
  const confirmIfDuplicate = useDuplicateConfirmation(vehicle.id, record);
  const confirmOdometer = useOdometerConfirmation(vehicle, 'serviceRecords');
  const scheduleItems = useVehicleStatus(vehicle).schedule.map(({ item }) => item);

  async function saveFields({ odometer: value, ...fields }: ServiceFormOutput) {
    if (!(await confirmIfDuplicate(fields))) return false;

    const { date } = fields;
    const previous = record ?? completion;
    const odometer = value === null ? null : await confirmOdometer({ date, value, previous });
    if (odometer === false) return false;

    const identity = record ?? { ...createBaseRecord(runtime, vehicle.id, date), source };
    await saveServiceRecord(runtime, { ...identity, ...fields, odometer }, completion);
    return true;
  }

  return (
    <FormScreen
      {...headerProps}
      backButton="close"
      initialValues={initialValues}
      schema={createServiceFormSchema(today, scheduleItems)}
      hasUnsavedInput={!record && initialValues.photo !== null}
      submitLabel={record ? 'Save changes' : 'Save to history'}
      successMessage="Service record saved"
      onSubmit={saveFields}
    >
      {notice}
      <ReceiptPhotoField>
        <FormTextField name="shop" label="Shop" autoCapitalize="words" />
      </ReceiptPhotoField>
      <Columns weights={[5, 4]}>
        <FormDateField name="date" />
        <FormTextField name="odometer" label="Odometer" keypad="whole" suffix={vehicle.unit} />
      </Columns>
      <LineItemsField />
      <TotalField />
      <ScheduleItemsField items={scheduleItems} />
    </FormScreen>
  );
}
