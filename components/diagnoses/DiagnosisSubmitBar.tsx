import { QuotaMeter } from '@components/ai/QuotaMeter';
import { Button } from '@components/ui/Button';
import { useDiagnosisState } from '@hooks/useDiagnosisState';
import { useHasAiConsent, useRemainingQuota } from '@hooks/usePlan';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { diagnosisNoteField } from '@lib/format/diagnosisForm';

import { useDiagnosisSubmission } from './useDiagnosisSubmission';

interface DiagnosisSubmitBarProps {
  vehicle: Vehicle;
}

export function DiagnosisSubmitBar({ vehicle }: DiagnosisSubmitBarProps) {
  const { photo, note, failure } = useDiagnosisState((state) => state);
  const hasConsent = useHasAiConsent();
  const hasQuota = useRemainingQuota('diagnoses') !== 0;
  const submitDraft = useDiagnosisSubmission(vehicle);

  function getMissingStep(): string | null {
    if (!hasConsent) return 'Turn on AI access to continue';
    if (!photo) return 'Add a photo to continue';
    return diagnosisNoteField.safeParse(note).success ? null : 'Shorten the note to continue';
  }

  const missingStep = hasQuota ? getMissingStep() : null;
  return (
    <>
      <QuotaMeter quotaName="diagnoses" />
      <Button
        label={missingStep ?? (failure ? 'Try again' : 'Get diagnosis')}
        isDisabled={!hasQuota || missingStep !== null}
        onPress={submitDraft}
      />
    </>
  );
}
