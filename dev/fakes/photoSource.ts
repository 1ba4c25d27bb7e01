import uniqueId from 'lodash/uniqueId';

import type { PhotoSource } from '@lib/services/PhotoSource';

import { createJpegDataUri } from './jpegDataUri';

const JPEG_SIGNATURE = '\xff\xd8\xff';

export interface FakePhotoSource extends PhotoSource {
  /** While true, the user closes the library without choosing. */
  cancelsPick: boolean;
  /** While true, `encodeJpeg` rejects, as for a file that is not an image. */
  failsEncoding: boolean;
  /** The `maxLongEdge` of each `encodeJpeg` call. */
  encodedLongEdges: number[];
  /** The files that were created and not yet discarded. */
  temporaryUris: Set<string>;
}

export function createFakePhotoSource(): FakePhotoSource {
  const source: FakePhotoSource = {
    cancelsPick: false,
    failsEncoding: false,
    encodedLongEdges: [],
    temporaryUris: new Set(),
    async pickFromLibrary() {
      if (source.cancelsPick) return null;
      const uri = uniqueId('file:///cache/picked-');
      source.temporaryUris.add(uri);
      return uri;
    },
    async encodeJpeg(sourceUri, maxLongEdge) {
      if (source.failsEncoding) throw new Error(`Simulated decoding failure for ${sourceUri}`);
      const base64 = btoa(uniqueId(JPEG_SIGNATURE));
      const uri = createJpegDataUri(base64);
      source.encodedLongEdges.push(maxLongEdge);
      source.temporaryUris.add(uri);
      return { uri, base64 };
    },
    discardFile(uri) {
      source.temporaryUris.delete(uri);
    },
  };
  return source;
}
