import { Footnote } from '@components/ui/Footnote';
import { FormDateField } from '@components/ui/form/FormDateField';
import { FormScreen } from '@components/ui/form/FormScreen';
import { FormTextField } from '@components/ui/form/FormTextField';
import { MAX_SOFTWARE_NOTES_LENGTH } from '@constants/limits';
import { useRuntime } from '@context/RuntimeContext';
import { useToday } from '@hooks/useClock';
import type { SoftwareUpdate } from '@lib/domain/records/evLogs';
import type { Vehicle } from '@lib/domain/records/vehicle';
import {
  createEmptySoftwareValues,
  createSoftwareFormSchema,
  toSoftwareFormValues,
} from '@lib/forms/softwareForm';
import { createBaseRecord, saveRecord } from '@stores/recordActions';

interface SoftwareUpdateFormProps {
  vehicle: Vehicle;
  update?: SoftwareUpdate;
}

export function SoftwareUpdateForm({ vehicle, update }: SoftwareUpdateFormProps) {
  const runtime = useRuntime();
  const today = useToday();
  return (
    <FormScreen
      title={update ? 'Edit update' : 'Add an update'}
      backButton="close"
      initialValues={update ? toSoftwareFormValues(update) : createEmptySoftwareValues(today)}
      schema={createSoftwareFormSchema(today)}
      submitLabel="Save update"
      successMessage="Software update saved"
      onSubmit={(fields) =>
        saveRecord(runtime, 'softwareUpdates', {
          ...(update ?? createBaseRecord(runtime, vehicle.id, fields.date)),
          ...fields,
        })
      }
    >
      <FormTextField name="version" label="Version" autoCapitalize="none" autoCorrect={false} />
      <FormDateField name="date" />
      <FormTextField
        name="notes"
        label="Notes (optional)"
        placeholder="What changed?"
        characterLimit={MAX_SOFTWARE_NOTES_LENGTH}
        multiline
      />
      <Footnote icon="calendar-check-outline">
        An update also counts as the software check in your schedule.
      </Footnote>
    </FormScreen>
  );
}
