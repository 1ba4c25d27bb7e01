import { useState } from 'react';

import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { useRuntime } from '@context/RuntimeContext';
import type { EncodedPhoto } from '@lib/services/PhotoSource';
import { type PhotoKind, preparePhoto } from '@stores/photoActions';

import { CameraOverlay } from './CameraOverlay';

export interface PhotoChooser {
  takePhoto: () => void;
  pickPhoto: () => void;
  /** Asks whether to use the camera or the library. */
  chooseSource: () => void;
  isPreparing: boolean;
}

const CAMERA_HINTS: Record<PhotoKind, string> = {
  concern: 'Park first. Get close to what worries you.',
  receipt: 'Lay the receipt flat and include the total.',
};

/** `onPhoto` receives a re-encoded temporary file, which it then owns. */
export function usePhotoChooser(
  kind: PhotoKind,
  onPhoto: (photo: EncodedPhoto) => void,
): PhotoChooser {
  const runtime = useRuntime();
  const { openSheet, choose, showToast } = useOverlays();
  const [isPreparing, setIsPreparing] = useState(false);

  async function acceptPhoto(getSourceUri: () => Promise<string | null>) {
    setIsPreparing(true);
    try {
      const sourceUri = await getSourceUri();
      if (sourceUri !== null) onPhoto(await preparePhoto(runtime, sourceUri, kind));
    } catch {
      showToast({ message: "That photo couldn't be opened. Try another one.", isError: true });
    } finally {
      setIsPreparing(false);
    }
  }

  function pickPhoto() {
    void acceptPhoto(() => runtime.services.photoSource.pickFromLibrary());
  }

  function takePhoto() {
    openSheet((close) => (
      <CameraOverlay
        hint={CAMERA_HINTS[kind]}
        onClose={close}
        onCapture={(uri) => {
          close();
          void acceptPhoto(() => Promise.resolve(uri));
        }}
        onOpenLibrary={() => {
          close();
          pickPhoto();
        }}
      />
    ));
  }

  async function chooseSource() {
    const source = await choose({
      title: 'Add a photo',
      options: [
        { value: 'camera', label: 'Camera', icon: 'camera-outline' },
        { value: 'library', label: 'Library', icon: 'image-outline' },
      ],
    });
    if (source === 'camera') takePhoto();
    if (source === 'library') pickPhoto();
  }

  return { takePhoto, pickPhoto, chooseSource: () => void chooseSource(), isPreparing };
}
