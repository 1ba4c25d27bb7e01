import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from '@lib/services/FilePicker';

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      // No type filter, because cloud providers report ZIP and JSON under many MIME types.
      // The copy is needed because a provider's stream may not be seekable.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes(offset, length) {
          handle.offset = offset;
          return Promise.resolve(handle.readBytes(length));
        },
        release() {
          handle.close();
          if (file.exists) file.delete();
        },
      };
    },
  };
}
