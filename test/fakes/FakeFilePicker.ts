import type { FilePicker, PickedFile } from '@/adapters/filePicker/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** The content that the user picks, the error of an unreadable file, or `null` to cancel. */
  selection: string | Uint8Array | Error | null = null;

  async pickFile(maxByteCount: number): Promise<PickedFile | null> {
    if (this.selection === null) {
      return null;
    }
    if (this.selection instanceof Error) {
      throw this.selection;
    }
    const bytes = Buffer.from(this.selection);
    return { name: 'invoices.csv', bytes: bytes.length > maxByteCount ? null : bytes };
  }
}
