export interface PickedFile {
  name: string;
  /** `null` if the file exceeds `maxByteCount`; it is then not read. */
  bytes: Uint8Array | null;
}

export interface FilePicker {
  /** Resolves to `null` if the user cancels. Rejects if the file cannot be read. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}
