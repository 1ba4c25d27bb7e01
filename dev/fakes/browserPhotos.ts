import { createPhotoSource } from '@lib/adapters/photoSource';
import type { MediaStore } from '@lib/services/MediaStore';
import type { PhotoSource } from '@lib/services/PhotoSource';

import { encodeJpegDataUri } from './jpegDataUri';

const CACHE_NAME = 'photos';
const PATH_PREFIX = '/photos/';

/** The real picker and encoder, which both run in a browser. Only the file system is missing. */
export function createBrowserPhotoSource(): PhotoSource {
  return { ...createPhotoSource(), discardFile: (uri) => URL.revokeObjectURL(uri) };
}

/** Keeps photos in the browser's Cache Storage, so that they survive a reload. */
export function createBrowserMediaStore(): MediaStore {
  const openCache = () => caches.open(CACHE_NAME);

  const store: MediaStore = {
    async save(uri) {
      const id = crypto.randomUUID();
      const response = await fetch(uri);
      await store.writeBytes(id, new Uint8Array(await response.arrayBuffer()));
      return id;
    },
    async get(id) {
      const bytes = await store.readBytes(id);
      return bytes && encodeJpegDataUri(bytes);
    },
    async remove(id) {
      await (await openCache()).delete(PATH_PREFIX + id);
    },
    async listIds() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
    },
    async readBytes(id) {
      const response = await (await openCache()).match(PATH_PREFIX + id);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async writeBytes(id, bytes) {
      await (await openCache()).put(PATH_PREFIX + id, new Response(bytes.slice()));
    },
  };
  return store;
}
