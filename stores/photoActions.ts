import type { EncodedPhoto } from '@lib/services/PhotoSource';

import type { AppRuntime } from './runtime';

// Vision models scale larger photos down themselves. A receipt keeps more, for its small print.
const MAX_LONG_EDGES = { concern: 1568, receipt: 2048 };

export type PhotoKind = keyof typeof MAX_LONG_EDGES;

/** Re-encodes the file at `sourceUri` and deletes it, since it may carry GPS tags. */
export async function preparePhoto(
  runtime: AppRuntime,
  sourceUri: string,
  kind: PhotoKind,
): Promise<EncodedPhoto> {
  const { photoSource } = runtime.services;
  try {
    return await photoSource.encodeJpeg(sourceUri, MAX_LONG_EDGES[kind]);
  } finally {
    photoSource.discardFile(sourceUri);
  }
}
