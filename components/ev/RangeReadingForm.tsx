import { Columns } from '@components/ui/Columns';
import { FormDateField } from '@components/ui/form/FormDateField';
import { FormScreen } from '@components/ui/form/FormScreen';
import { FormTextField } from '@components/ui/form/FormTextField';
import { Notice } from '@components/ui/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { useToday } from '@hooks/useClock';
import { calculateFullRange } from '@lib/domain/rangeTrend';
import type { RangeReading } from '@lib/domain/records/evLogs';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { formatDistance } from '@lib/format/formatNumber';
import {
  createEmptyRangeValues,
  createRangeFormSchema,
  type RangeFormValues,
  toRangeFormValues,
} from '@lib/forms/rangeForm';
import { createBaseRecord, saveRecord } from '@stores/recordActions';

interface RangeReadingFormProps {
  vehicle: Vehicle;
  reading?: RangeReading;
}

export function RangeReadingForm({ vehicle: { id, unit }, reading }: RangeReadingFormProps) {
  const runtime = useRuntime();
  const today = useToday();
  const schema = createRangeFormSchema(today, unit, reading);

  function describeDraft(values: RangeFormValues): string {
    const { data } = schema.safeParse(values);
    return data
      ? `That is ${formatDistance(calculateFullRange(data, unit), unit)} at 100%.`
      : 'Copy both numbers from the dashboard. A fuller battery gives a steadier estimate.';
  }

  return (
    <FormScreen
      title={reading ? 'Edit reading' : 'Add a reading'}
      backButton="close"
      initialValues={reading ? toRangeFormValues(reading, unit) : createEmptyRangeValues(today)}
      schema={schema}
      submitLabel="Save reading"
      successMessage="Range reading saved"
      onSubmit={(fields) =>
        saveRecord(runtime, 'rangeReadings', {
          ...(reading ?? createBaseRecord(runtime, id, fields.date)),
          ...fields,
        })
      }
    >
      {({ values }) => (
        <>
          <FormDateField name="date" />
          <Columns>
            <FormTextField name="batteryPercent" label="Battery level" keypad="whole" suffix="%" />
            <FormTextField
              name="estimatedRange"
              label="Range shown"
              keypad="decimal"
              suffix={unit}
              isLast
            />
          </Columns>
          <Notice tone="accent" icon="battery-high" message={describeDraft(values)} />
        </>
      )}
    </FormScreen>
  );
}
