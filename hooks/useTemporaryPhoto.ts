import { useEffect, useState } from 'react';

import { useServices } from '@context/RuntimeContext';
import type { EncodedPhoto } from '@lib/services/PhotoSource';

/** State for a photo that is not saved yet. Its file is deleted on replacement and on unmount. */
export function useTemporaryPhoto() {
  const { photoSource } = useServices();
  const [photo, setPhoto] = useState<EncodedPhoto | null>(null);

  useEffect(() => {
    if (!photo) return;
    return () => photoSource.discardFile(photo.uri);
  }, [photo, photoSource]);

  return [photo, setPhoto] as const;
}
