import { openAiAccess } from '@components/ai/ConsentPrompt';
import { QuotaMeter } from '@components/ai/QuotaMeter';
import { Button } from '@components/ui/Button';
import { Columns } from '@components/ui/Columns';
import { useRuntime } from '@context/RuntimeContext';
import { useDiagnosisState } from '@hooks/useDiagnosisState';
import { useHasAiConsent, useRemainingQuota } from '@hooks/usePlan';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { diagnosisNoteField } from '@lib/forms/diagnosisForm';
import { setDiagnosisPhoto } from '@stores/diagnosisActions';

import { useDiagnosisSubmission } from './useDiagnosisSubmission';

interface DiagnosisSubmitBarProps {
  vehicle: Vehicle;
}

/** The button names the next step, or what is missing for it. */
function NextStepButton({ vehicle }: DiagnosisSubmitBarProps) {
  const runtime = useRuntime();
  const { photo, note, failure } = useDiagnosisState((state) => state);
  const hasConsent = useHasAiConsent();
  const hasQuota = useRemainingQuota('diagnoses') !== 0;
  const submitDraft = useDiagnosisSubmission(vehicle);

  if (!hasQuota) return <Button label="Get diagnosis" isDisabled onPress={submitDraft} />;
  if (!hasConsent) return <Button label="Turn on AI access" onPress={openAiAccess} />;
  if (!photo) return <Button label="Add a photo to continue" isDisabled onPress={submitDraft} />;
  if (!diagnosisNoteField.safeParse(note).success) {
    return <Button label="Shorten the note to continue" isDisabled onPress={submitDraft} />;
  }
  if (failure === 'unusablePhoto') {
    return (
      <Columns>
        <Button label="Try again" variant="tinted" onPress={submitDraft} />
        <Button label="New photo" onPress={() => setDiagnosisPhoto(runtime, null)} />
      </Columns>
    );
  }
  return <Button label={failure ? 'Try again' : 'Get diagnosis'} onPress={submitDraft} />;
}

export function DiagnosisSubmitBar({ vehicle }: DiagnosisSubmitBarProps) {
  return (
    <>
      <QuotaMeter quotaName="diagnoses" />
      <NextStepButton vehicle={vehicle} />
    </>
  );
}
