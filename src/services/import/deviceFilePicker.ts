import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from './filePicker';

async function readRange(file: File, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android providers report CSV under many MIME types, or under none.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      readRange: (offset, byteCount) => readRange(file, offset, byteCount),
    };
  },
};
