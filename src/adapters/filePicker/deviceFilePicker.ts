import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './FilePicker';

export const deviceFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    // No type filter: mail and file apps label CSV files with many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }

    const cachedCopy = new File(asset.uri);
    try {
      const bytes = cachedCopy.size > maxByteCount ? null : await cachedCopy.bytes();
      return { name: asset.name, bytes };
    } finally {
      cachedCopy.delete();
    }
  },
};
