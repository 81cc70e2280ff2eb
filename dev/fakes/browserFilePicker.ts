import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/import/filePicker';

/** A browser has no expo-file-system, so this reads the picked `File` object itself. */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (file === undefined) return null;

    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      readRange: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    };
  },
};
