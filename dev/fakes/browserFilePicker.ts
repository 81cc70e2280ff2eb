import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/import/filePicker';

import { wrapBlob } from './fakeFilePicker';

/** A browser has no expo-file-system, so this reads the picked `File` object itself. */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file === undefined ? null : wrapBlob(file, file.name);
  },
};
