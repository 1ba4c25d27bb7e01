export interface EncodedPhoto {
  /** A temporary file. */
  uri: string;
  base64: string;
}

export interface PhotoSource {
  /** Returns the URI of the chosen photo, or null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
  /** Re-encodes from pixels, which drops all metadata, GPS tags included. */
  encodeJpeg(uri: string, maxLongEdge: number): Promise<EncodedPhoto>;
  /** Deletes a file that the camera, the picker or `encodeJpeg` created. Never throws. */
  discardFile(uri: string): void;
}
