export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is never loaded. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Returns fewer bytes than `byteCount` when the file ends first. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
