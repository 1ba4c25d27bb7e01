import { FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@lib/services/FileSharer';

import { prepareSharedFile, removeShareDirectory } from './shareDirectory';

export function createFileSharer(): FileSharer {
  const shareStream: FileSharer['shareStream'] = async ({ name, mimeType }, writeContent) => {
    const file = prepareSharedFile(name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((chunk) => handle.writeBytes(chunk));
    } catch (error) {
      handle.close();
      file.delete();
      throw error;
    }
    handle.close();
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  };

  return {
    shareStream,
    shareText: ({ text, ...file }) =>
      shareStream(file, async (writeChunk) => writeChunk(new TextEncoder().encode(text))),
    removeTemporaryFiles: async () => removeShareDirectory(),
  };
}
