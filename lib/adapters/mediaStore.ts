/* eslint-disable @typescript-eslint/require-await -- `async` turns the file system's synchronous exceptions into rejections. */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { idSchema } from '@lib/domain/records/fields';
import type { MediaStore } from '@lib/services/MediaStore';

const EXTENSION = '.jpg';

/** Resolves paths on each run, because iOS moves the app's container when it updates the app. */
export function createMediaStore(): MediaStore {
  const directory = new Directory(Paths.document, 'photos');

  function getFile(id: string): File {
    return new File(directory, idSchema.parse(id) + EXTENSION);
  }

  /** A move is atomic, so that an interrupted write never leaves half a photo under `id`. */
  async function addFile(id: string, writeContent: (file: File) => Promise<void> | void) {
    const stagedFile = new File(Paths.cache, randomUUID() + EXTENSION);
    await writeContent(stagedFile);
    directory.create({ idempotent: true });
    await stagedFile.move(getFile(id), { overwrite: true });
  }

  return {
    async save(uri) {
      const id = randomUUID();
      await addFile(id, (file) => new File(uri).copy(file));
      return id;
    },
    async get(id) {
      const file = getFile(id);
      return file.exists ? file.uri : null;
    },
    async remove(id) {
      const file = getFile(id);
      if (file.exists) file.delete();
    },
    async listIds() {
      const entries = directory.exists ? directory.list() : [];
      return entries.map(({ name }) => name.replace(EXTENSION, ''));
    },
    async readBytes(id) {
      const file = getFile(id);
      return file.exists ? await file.bytes() : null;
    },
    writeBytes: (id, bytes) => addFile(id, (file) => file.write(bytes)),
  };
}
