import { AiFailureNotice } from '@components/ai/AiFailureNotice';
import { ConsentPrompt } from '@components/ai/ConsentPrompt';
import { PhotoInput } from '@components/photos/PhotoInput';
import { PhotoPreview } from '@components/photos/PhotoPreview';
import { usePhotoChooser } from '@components/photos/usePhotoChooser';
import { useRuntime } from '@context/RuntimeContext';
import { useDiagnosisState } from '@hooks/useDiagnosisState';
import { useHasAiConsent } from '@hooks/usePlan';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { setDiagnosisPhoto } from '@stores/diagnosisActions';

import { DiagnosisDisclosure } from './DiagnosisDisclosure';
import { DiagnosisNote } from './DiagnosisNote';
import { WARNING_LIGHT_GUIDE_ACTION, WarningLightGuideLink } from './WarningLightGuideLink';

interface DiagnosisDraftProps {
  vehicle: Vehicle;
}

export function DiagnosisDraft({ vehicle }: DiagnosisDraftProps) {
  const runtime = useRuntime();
  const photo = useDiagnosisState((state) => state.photo);
  const failure = useDiagnosisState((state) => state.failure);
  const hasConsent = useHasAiConsent();
  const chooser = usePhotoChooser('concern', (chosenPhoto) =>
    setDiagnosisPhoto(runtime, chosenPhoto),
  );
  return (
    <>
      {!hasConsent && <ConsentPrompt purpose="get a diagnosis" />}
      {failure && <AiFailureNotice failure={failure} action={WARNING_LIGHT_GUIDE_ACTION} />}
      {photo ? (
        <PhotoPreview
          uri={photo.uri}
          label="Your photo"
          onRemove={() => setDiagnosisPhoto(runtime, null)}
        />
      ) : (
        <PhotoInput
          title="Show what worries you"
          message="A warning light, a spot on the ground, a worn part"
          chooser={chooser}
        />
      )}
      <DiagnosisNote />
      <WarningLightGuideLink />
      <DiagnosisDisclosure vehicle={vehicle} />
    </>
  );
}
