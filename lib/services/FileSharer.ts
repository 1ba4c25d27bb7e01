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
  /**
   * Writes each chunk straight to disk and returns the result of `writeContent`. If that rejects,
   * nothing is shared or kept.
   */
  shareStream<Result>(
    file: OutputFile,
    writeContent: (writeChunk: ChunkWriter) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes the temporary copy of the last shared file. */
  removeTemporaryFiles(): Promise<void>;
}
