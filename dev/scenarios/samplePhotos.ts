import { createJpegDataUri, decodeJpegDataUri } from '../fakes/jpegDataUri';
import base64ByName from './samplePhotos.json';

/** The photos are small JPEG drawings. */
export type SamplePhotoName = keyof typeof base64ByName;

export function createSamplePhotoId(name: SamplePhotoName, suffix: string): string {
  return `${name}-${suffix}`;
}

/** Returns the photo that `photoId` names, or the dashboard for any other id. */
export function getSamplePhotoBytes(photoId: string): Uint8Array {
  const entry = Object.entries(base64ByName).find(([name]) => photoId.startsWith(name));
  return decodeJpegDataUri(createJpegDataUri(entry?.[1] ?? base64ByName.dashboard));
}
