import noop from 'lodash/noop';

import { createPhotoSource } from '@lib/adapters/photoSource';
import type { PhotoSource } from '@lib/services/PhotoSource';

import { createJpegDataUri } from '../fakes/jpegDataUri';

/** The real picker and encoder, with data URIs in place of temporary files. */
export function createBrowserPhotoSource(): PhotoSource {
  const photoSource = createPhotoSource();
  return {
    ...photoSource,
    async encodeJpeg(sourceUri, maxLongEdge) {
      const { base64 } = await photoSource.encodeJpeg(sourceUri, maxLongEdge);
      return { base64, uri: createJpegDataUri(base64) };
    },
    discardFile: noop,
  };
}
