/** Keeps JPEG photos by id. The content of an id never changes. */
export interface MediaStore {
  /** Copies the file at `uri` into the store and returns its id. */
  save(uri: string): Promise<string>;
  /** Returns a URI for display, or null when the file is missing. */
  get(id: string): Promise<string | null>;
  /** Does nothing when the file is missing. */
  remove(id: string): Promise<void>;
  listIds(): Promise<string[]>;
  /** Returns null when the file is missing. */
  readBytes(id: string): Promise<Uint8Array | null>;
  writeBytes(id: string, bytes: Uint8Array): Promise<void>;
}
