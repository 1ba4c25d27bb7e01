export interface PickedFile {
  name: string;
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. The user's file is not touched. */
  release(): void;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
