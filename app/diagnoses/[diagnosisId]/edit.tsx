import { useLocalSearchParams } from 'expo-router';

import { RecordRoute } from '@components/records/RecordRoute';
import { Footnote } from '@components/ui/Footnote';
import { FormScreen } from '@components/ui/form/FormScreen';
import { FormTextField } from '@components/ui/form/FormTextField';
import { useRuntime } from '@context/RuntimeContext';
import { MAX_NOTE_LENGTH } from '@contracts/diagnose';
import { diagnosisEditSchema } from '@lib/forms/diagnosisForm';
import { saveRecord } from '@stores/recordActions';

export default function EditDiagnosisRoute() {
  const runtime = useRuntime();
  const { diagnosisId } = useLocalSearchParams<{ diagnosisId: string }>();
  return (
    <RecordRoute collection="diagnoses" recordId={diagnosisId}>
      {(diagnosis) => (
        <FormScreen
          title="Edit diagnosis"
          initialValues={{ title: diagnosis.title, note: diagnosis.note ?? '' }}
          schema={diagnosisEditSchema}
          submitLabel="Save changes"
          successMessage="Diagnosis saved"
          onSubmit={(fields) => saveRecord(runtime, 'diagnoses', { ...diagnosis, ...fields })}
        >
          <FormTextField name="title" label="Title" />
          <FormTextField
            name="note"
            label="Note (optional)"
            characterLimit={MAX_NOTE_LENGTH}
            isLast
          />
          <Footnote icon="lock-outline">
            The severity, explanation and message for your mechanic stay as the AI gave them.
          </Footnote>
        </FormScreen>
      )}
    </RecordRoute>
  );
}
