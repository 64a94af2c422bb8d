import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/adapters/filePicker/FilePicker';

/** expo-file-system does not run in a browser, where the picker returns a DOM file instead. */
export const devFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) {
      return null;
    }

    const bytes = file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer());
    return { name: file.name, bytes };
  },
};
