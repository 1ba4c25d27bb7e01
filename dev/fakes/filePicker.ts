import type { FilePicker, PickedFile } from '@lib/services/FilePicker';

interface MemoryFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeFilePicker extends FilePicker {
  /** The file that the user chooses. While it is null, the user cancels. */
  nextFile: MemoryFile | null;
  /** The number of picked files that have not been released. */
  openFileCount: number;
}

export function openMemoryFile({ name, bytes }: MemoryFile, onRelease?: () => void): PickedFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    release: () => onRelease?.(),
  };
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    nextFile: null,
    openFileCount: 0,
    async pickFile() {
      if (!picker.nextFile) return null;
      picker.openFileCount += 1;
      return openMemoryFile(picker.nextFile, () => (picker.openFileCount -= 1));
    },
  };
  return picker;
}
