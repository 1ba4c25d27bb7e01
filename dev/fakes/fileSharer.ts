import type { FileSharer, OutputFile } from '@lib/services/FileSharer';

export interface SharedFile extends OutputFile {
  bytes: Uint8Array<ArrayBuffer>;
  /** `bytes` as UTF-8, with any BOM kept. */
  readonly text: string;
}

export interface FakeFileSharer extends FileSharer {
  sharedFiles: SharedFile[];
  /** While true, every write fails as it does on a full disk. */
  isFailing: boolean;
}

function joinChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileSharer(onShare?: (file: SharedFile) => void): FakeFileSharer {
  const sharer: FakeFileSharer = {
    sharedFiles: [],
    isFailing: false,

    async shareStream({ name, mimeType }, writeContent) {
      const chunks: Uint8Array[] = [];
      const result = await writeContent((chunk) => {
        if (sharer.isFailing) throw new Error(`No space left on device while writing ${name}`);
        chunks.push(chunk.slice());
      });
      const bytes = joinChunks(chunks);
      const file: SharedFile = {
        name,
        mimeType,
        bytes,
        get text() {
          return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
        },
      };
      sharer.sharedFiles.push(file);
      onShare?.(file);
      return result;
    },

    shareText: ({ text, ...file }) =>
      sharer.shareStream(file, async (writeChunk) => writeChunk(new TextEncoder().encode(text))),

    async removeTemporaryFiles() {
      sharer.sharedFiles = [];
    },
  };
  return sharer;
}
