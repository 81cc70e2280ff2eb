import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './filePicker';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android providers report CSV under many MIME types, or under none.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) return null;

    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
