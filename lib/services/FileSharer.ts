export interface OutputFile {
  /** Build it with `createFileName`. */
  name: string;
  mimeType: string;
}

export type ChunkWriter = (chunk: Uint8Array) => void;

/**
 * Hands files to the share sheet. The methods resolve when the sheet closes; neither platform
 * reports whether the user saved the file.
 */
export interface FileSharer {
  shareText(file: OutputFile & { text: string }): Promise<void>;
  /** Writes each chunk straight to disk. If `writeContent` rejects, nothing is shared or kept. */
  shareStream(
    file: OutputFile,
    writeContent: (writeChunk: ChunkWriter) => Promise<void>,
  ): Promise<void>;
  /** Deletes the temporary copy of the last shared file. */
  removeTemporaryFiles(): Promise<void>;
}
