import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { Columns } from '@components/ui/Columns';
import { Footnote } from '@components/ui/Footnote';
import { FormScreen } from '@components/ui/form/FormScreen';
import { FormTextField } from '@components/ui/form/FormTextField';
import { SchedulePreviewNotice } from '@components/vehicles/SchedulePreviewNotice';
import { ADD_VEHICLE_PAYWALL_HREF } from '@components/vehicles/useAddVehicle';
import { PowertrainField, UnitField, VehicleNameFields } from '@components/vehicles/VehicleFields';
import { useRuntime } from '@context/RuntimeContext';
import { useToday } from '@hooks/useClock';
import { useData } from '@hooks/useData';
import { useCanAddVehicle } from '@hooks/usePlan';
import { createAddVehicleSchema } from '@lib/forms/vehicleForm';
import { addVehicle } from '@stores/vehicleActions';

const BLANK_FIELDS = { make: '', model: '', year: '', nickname: '', powertrain: '', odometer: '' };

export default function AddVehicleRoute() {
  const runtime = useRuntime();
  const today = useToday();
  const unit = useData((state) => state.settings.defaultUnit);
  // Saving the free plan's one vehicle must not send its own form to the Paywall.
  const [wasAllowed] = useState(useCanAddVehicle());
  if (!wasAllowed) return <Redirect href={ADD_VEHICLE_PAYWALL_HREF} />;

  return (
    <FormScreen
      title="Add your vehicle"
      initialValues={{ ...BLANK_FIELDS, unit }}
      schema={createAddVehicleSchema(today)}
      submitLabel="Save vehicle"
      onSubmit={(fields) => addVehicle(runtime, fields)}
      successMessage="Your schedule is ready"
      onSaved={() => router.dismissTo('/')}
    >
      {({ values }) => (
        <>
          <VehicleNameFields />
          <PowertrainField />
          <Footnote icon="lock-outline">
            Sets your schedule. It can&apos;t be changed later.
          </Footnote>
          <Columns weights={[5, 3]}>
            <FormTextField name="odometer" label="Current odometer" keypad="whole" isLast />
            <UnitField />
          </Columns>
          <SchedulePreviewNotice choice={values.powertrain} />
        </>
      )}
    </FormScreen>
  );
}
