export interface PickedFile {
  name: string;
  byteCount: number;
}

export interface FilePicker {
  pickFile(): Promise<PickedFile | null>;
}
