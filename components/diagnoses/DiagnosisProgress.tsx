import { AiProgress } from '@components/ai/AiProgress';
import { PhotoPreview } from '@components/photos/PhotoPreview';
import { useRuntime } from '@context/RuntimeContext';
import { useDiagnosisState } from '@hooks/useDiagnosisState';
import { cancelDiagnosis } from '@stores/diagnosisActions';
import type { PendingDiagnosis } from '@stores/diagnosisStore';

interface DiagnosisProgressProps {
  pending: PendingDiagnosis;
}

export function DiagnosisProgress({ pending }: DiagnosisProgressProps) {
  const runtime = useRuntime();
  const photo = useDiagnosisState((state) => state.photo);
  return (
    <>
      {photo && <PhotoPreview uri={photo.uri} label="Your photo" />}
      <AiProgress
        title={`Looking at your ${pending.vehicleName}`}
        step={pending.step}
        onCancel={() => cancelDiagnosis(runtime)}
      />
    </>
  );
}
