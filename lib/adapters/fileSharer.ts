import { type File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ChunkWriter, FileSharer } from '@lib/services/FileSharer';

import { prepareSharedFile, removeShareDirectory } from './shareDirectory';

async function streamToFile<Result>(
  file: File,
  writeContent: (writeChunk: ChunkWriter) => Promise<Result>,
): Promise<Result> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    return await writeContent((chunk) => handle.writeBytes(chunk));
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
}

export function createFileSharer(): FileSharer {
  return {
    async shareText({ name, mimeType, text }) {
      const file = prepareSharedFile(name);
      file.write(new TextEncoder().encode(text));
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },

    async shareStream({ name, mimeType }, writeContent) {
      const file = prepareSharedFile(name);
      const result = await streamToFile(file, writeContent);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
      return result;
    },

    removeTemporaryFiles() {
      removeShareDirectory();
      return Promise.resolve();
    },
  };
}
