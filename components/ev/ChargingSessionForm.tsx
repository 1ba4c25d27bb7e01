import { Columns } from '@components/ui/Columns';
import { FormChoiceField } from '@components/ui/form/FormChoiceField';
import { FormDateField } from '@components/ui/form/FormDateField';
import { FormScreen } from '@components/ui/form/FormScreen';
import { FormTextField } from '@components/ui/form/FormTextField';
import { CHARGING_LOCATIONS } from '@constants/chargingLocations';
import { useRuntime } from '@context/RuntimeContext';
import { useToday } from '@hooks/useClock';
import { useRecords } from '@hooks/useData';
import { CHARGING_LOCATION_TYPES, type ChargingSession } from '@lib/domain/records/evLogs';
import type { Vehicle } from '@lib/domain/records/vehicle';
import {
  createChargingFormSchema,
  createEmptyChargingValues,
  toChargingFormValues,
} from '@lib/forms/chargingForm';
import { createBaseRecord, saveRecord } from '@stores/recordActions';

interface ChargingSessionFormProps {
  vehicle: Vehicle;
  session?: ChargingSession;
}

const LOCATION_OPTIONS = CHARGING_LOCATION_TYPES.map((value) => ({
  value,
  ...CHARGING_LOCATIONS[value],
}));

export function ChargingSessionForm({ vehicle, session }: ChargingSessionFormProps) {
  const runtime = useRuntime();
  const today = useToday();
  const [latestSession] = useRecords(vehicle.id, 'chargingSessions');
  return (
    <FormScreen
      title={session ? 'Edit session' : 'Add a session'}
      backButton="close"
      initialValues={
        session
          ? toChargingFormValues(session)
          : createEmptyChargingValues(today, latestSession?.locationType)
      }
      schema={createChargingFormSchema(today)}
      submitLabel="Save session"
      successMessage="Charging session saved"
      onSubmit={(fields) =>
        saveRecord(runtime, 'chargingSessions', {
          ...(session ?? createBaseRecord(runtime, vehicle.id, fields.date)),
          ...fields,
        })
      }
    >
      <FormChoiceField
        name="locationType"
        label="Where"
        options={LOCATION_OPTIONS}
        variant="tiles"
      />
      <FormDateField name="date" />
      <Columns>
        <FormTextField name="kwh" label="Energy added" keypad="decimal" suffix="kWh" />
        <FormTextField
          name="costCents"
          label="Cost (optional)"
          keypad="decimal"
          prefix="$"
          hint="Enter 0 if it was free."
        />
      </Columns>
      <Columns>
        <FormTextField name="startPercent" label="Start (optional)" keypad="whole" suffix="%" />
        <FormTextField name="endPercent" label="End (optional)" keypad="whole" suffix="%" isLast />
      </Columns>
    </FormScreen>
  );
}
