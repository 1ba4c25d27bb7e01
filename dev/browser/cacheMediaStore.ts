import { randomUUID } from 'expo-crypto';

import type { MediaStore } from '@lib/services/MediaStore';

/** Keeps photos in the browser's Cache Storage, so that they outlast a reload as the records do. */
export function createCacheMediaStore(): MediaStore {
  const openCache = () => caches.open('photos');

  async function readBlob(id: string): Promise<Blob | undefined> {
    const response = await (await openCache()).match(`/${id}`);
    return response?.blob();
  }

  async function writeBlob(id: string, blob: Blob): Promise<void> {
    await (await openCache()).put(`/${id}`, new Response(blob));
  }

  return {
    async save(uri) {
      const id = randomUUID();
      await writeBlob(id, await (await fetch(uri)).blob());
      return id;
    },
    async get(id) {
      const blob = await readBlob(id);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async remove(id) {
      await (await openCache()).delete(`/${id}`);
    },
    async listIds() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async readBytes(id) {
      const blob = await readBlob(id);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    writeBytes: (id, bytes) => writeBlob(id, new Blob([bytes.slice()], { type: 'image/jpeg' })),
  };
}
