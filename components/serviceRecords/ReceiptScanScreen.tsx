import { router } from 'expo-router';

import { AiProgress } from '@components/ai/AiProgress';
import { ConsentPrompt } from '@components/ai/ConsentPrompt';
import { QuotaMeter } from '@components/ai/QuotaMeter';
import { PhotoInput } from '@components/photos/PhotoInput';
import { PhotoPreview } from '@components/photos/PhotoPreview';
import { usePhotoChooser } from '@components/photos/usePhotoChooser';
import { Button } from '@components/ui/Button';
import { Footnote } from '@components/ui/Footnote';
import { StackScreen } from '@components/ui/screen/StackScreen';
import { useToday } from '@hooks/useClock';
import { useHasAiConsent, useRemainingQuota } from '@hooks/usePlan';
import { useReceiptScan } from '@hooks/useReceiptScan';
import { useTemporaryPhoto } from '@hooks/useTemporaryPhoto';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { createReceiptValues } from '@lib/forms/serviceFormValues';

import { ScanFailureNotice } from './ScanFailureNotice';
import { ServiceRecordForm } from './ServiceRecordForm';

interface ReceiptScanScreenProps {
  vehicle: Vehicle;
}

const HEADER = { title: 'Scan a receipt', backButton: 'close' } as const;
const PHOTO_LABEL = 'Receipt photo';

/** Photo, extraction and form are one screen, so that it owns the temporary file throughout. */
export function ReceiptScanScreen({ vehicle }: ReceiptScanScreenProps) {
  const today = useToday();
  const hasConsent = useHasAiConsent();
  const canScan = useRemainingQuota('extractions') !== 0 && hasConsent;
  const [photo, setPhoto] = useTemporaryPhoto();
  const { state, ...scan } = useReceiptScan(vehicle.id);
  const chooser = usePhotoChooser('receipt', (chosenPhoto) => {
    setPhoto(chosenPhoto);
    if (canScan) scan.start(chosenPhoto);
  });

  function removePhoto() {
    setPhoto(null);
    scan.reset();
  }

  if (photo && state.status === 'finished') {
    const { extraction, failure } = state;
    return (
      <ServiceRecordForm
        title={extraction ? 'Check receipt' : 'Add service'}
        vehicle={vehicle}
        source={extraction ? 'extracted' : 'manual'}
        initialValues={createReceiptValues(photo.uri, extraction, today)}
        notice={
          failure && (
            <ScanFailureNotice
              failure={failure}
              onRetry={() => scan.start(photo)}
              onRetake={removePhoto}
            />
          )
        }
      />
    );
  }

  if (photo && state.status === 'running') {
    return (
      <StackScreen {...HEADER}>
        <PhotoPreview uri={photo.uri} label={PHOTO_LABEL} />
        <AiProgress title="Reading your receipt" step={state.step} onCancel={scan.cancel} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      {...HEADER}
      footer={
        <>
          <QuotaMeter quotaName="extractions" />
          {photo && canScan && (
            <Button label="Read the receipt" onPress={() => scan.start(photo)} />
          )}
          <Button
            label="Enter it by hand"
            variant="tinted"
            onPress={photo ? scan.skip : () => router.replace('/service-records/add')}
          />
        </>
      }
    >
      {!hasConsent && <ConsentPrompt purpose="scan a receipt" />}
      {photo ? (
        <PhotoPreview uri={photo.uri} label={PHOTO_LABEL} onRemove={removePhoto} />
      ) : (
        <PhotoInput
          icon="receipt-text-outline"
          title="Photograph the receipt"
          message="Flat, in good light, with the total in the frame"
          chooser={chooser}
        />
      )}
      <Footnote icon="lock-outline">
        Only the photo is sent to the AI, with whatever is printed on the receipt. You check every
        field before it is saved.
      </Footnote>
    </StackScreen>
  );
}
