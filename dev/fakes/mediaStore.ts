import uniqueId from 'lodash/uniqueId';

import type { MediaStore } from '@lib/services/MediaStore';

import { decodeJpegDataUri, encodeJpegDataUri } from './jpegDataUri';

export interface FakeMediaStore extends MediaStore {
  files: Map<string, Uint8Array>;
  /** While true, `save` and `writeBytes` reject, as on a full disk. */
  failsWrites: boolean;
}

/** Keeps photos in memory. `save` takes the data URIs that the fake photo source creates. */
export function createFakeMediaStore(): FakeMediaStore {
  const store: FakeMediaStore = {
    files: new Map(),
    failsWrites: false,
    async save(uri) {
      const id = uniqueId('saved-photo-');
      await store.writeBytes(id, decodeJpegDataUri(uri));
      return id;
    },
    async get(id) {
      const bytes = store.files.get(id);
      return bytes ? encodeJpegDataUri(bytes) : null;
    },
    async remove(id) {
      store.files.delete(id);
    },
    listIds: async () => [...store.files.keys()],
    readBytes: async (id) => store.files.get(id) ?? null,
    async writeBytes(id, bytes) {
      if (store.failsWrites) throw new Error(`Simulated write failure for photo ${id}`);
      store.files.set(id, bytes);
    },
  };
  return store;
}
