import { useEffect, useState } from 'react';

import { useServices } from '@context/RuntimeContext';

/** Returns undefined while loading, and null when the file is missing. */
export function usePhotoUri(photoId: string): string | null | undefined {
  const { mediaStore } = useServices();
  const [lookup, setLookup] = useState<{ photoId: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void mediaStore
      .get(photoId)
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setLookup({ photoId, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [mediaStore, photoId]);

  return lookup?.photoId === photoId ? lookup.uri : undefined;
}
