import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@components/records/MissingRecordScreen';
import { FormScreen } from '@components/ui/form/FormScreen';
import { ListRow } from '@components/ui/ListRow';
import { RowGroup } from '@components/ui/RowGroup';
import { useVehicleRemoval } from '@components/vehicleRemoval/useVehicleRemoval';
import { ReadOnlyNotice } from '@components/vehicles/ReadOnlyNotice';
import { UnitField, VehicleNameFields } from '@components/vehicles/VehicleFields';
import { POWERTRAIN_ICONS, POWERTRAIN_LABELS } from '@constants/powertrains';
import { useRuntime } from '@context/RuntimeContext';
import { useToday } from '@hooks/useClock';
import { useVehicleById } from '@hooks/useData';
import { useLastDefined } from '@hooks/useLastDefined';
import { createEditVehicleSchema } from '@lib/forms/vehicleForm';
import { editVehicle } from '@stores/vehicleActions';

export default function EditVehicleRoute() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const runtime = useRuntime();
  const today = useToday();
  const removeVehicle = useVehicleRemoval();
  const vehicle = useLastDefined(useVehicleById(vehicleId));
  if (!vehicle) return <MissingRecordScreen />;

  const { make, model, year, nickname, unit, powertrain } = vehicle;
  return (
    <FormScreen
      title="Edit vehicle"
      initialValues={{ make, model, unit, year: String(year), nickname: nickname ?? '' }}
      schema={createEditVehicleSchema(today)}
      submitLabel="Save changes"
      onSubmit={(fields) => editVehicle(runtime, vehicleId, fields)}
      successMessage="Vehicle saved"
      deleteAction={{ label: 'Delete vehicle', onPress: () => removeVehicle(vehicle) }}
    >
      <ReadOnlyNotice vehicleId={vehicleId} />
      <VehicleNameFields />
      <UnitField hint="Changes how distances are shown. Your records stay as entered." />
      <RowGroup>
        <ListRow
          icon={POWERTRAIN_ICONS[powertrain]}
          title={POWERTRAIN_LABELS[powertrain]}
          detail="To change the powertrain, delete this vehicle and add it again."
        />
      </RowGroup>
    </FormScreen>
  );
}
