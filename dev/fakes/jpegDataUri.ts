const PREFIX = 'data:image/jpeg;base64,';

export function createJpegDataUri(base64: string): string {
  return PREFIX + base64;
}

export function encodeJpegDataUri(bytes: Uint8Array): string {
  return createJpegDataUri(btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')));
}

export function decodeJpegDataUri(uri: string): Uint8Array {
  return Uint8Array.from(atob(uri.slice(PREFIX.length)), (character) => character.charCodeAt(0));
}
