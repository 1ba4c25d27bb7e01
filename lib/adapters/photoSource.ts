import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { EncodedPhoto, PhotoSource } from '@lib/services/PhotoSource';

const JPEG_QUALITY = 0.8;

// The system picker needs no permission: it hands over only the chosen photo.
async function pickFromLibrary(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

async function encodeJpeg(sourceUri: string, maxLongEdge: number): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxLongEdge) {
    const isLandscape = original.width >= original.height;
    context.resize(isLandscape ? { width: maxLongEdge } : { height: maxLongEdge });
  }
  const resized = await context.renderAsync();
  const { uri, base64 } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // A decoded 12-megapixel photo holds 48 MB that the garbage collector does not see.
  for (const nativeObject of [original, resized, context]) nativeObject.release();

  if (!base64) throw new Error(`saveAsync returned no base64 data for ${sourceUri}`);
  return { uri, base64 };
}

function discardFile(uri: string): void {
  // Only the app's own temporary copies may go, never the user's original.
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // The system may already have cleared the cache, and clears whatever is left.
  }
}

export function createPhotoSource(): PhotoSource {
  return { pickFromLibrary, encodeJpeg, discardFile };
}
