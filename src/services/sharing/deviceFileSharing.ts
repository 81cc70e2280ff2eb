import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteIfPresent } from '@/services/storage/deviceFiles';

import { convertToJpeg } from '../photos/deviceImageConversion';
import { type FileSharing, MIME_TYPES, type SharedFileType } from './fileSharing';

const ROOT_DIRECTORY_NAME = 'exports';

/** The unique parent directory keeps a canceled export from writing into its successor. */
function prepareFile(baseName: string, extension: SharedFileType | 'jpg'): File {
  const typeDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME, extension);
  deleteIfPresent(typeDirectory);
  const directory = new Directory(typeDirectory, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, `${baseName}.${extension}`);
}

/**
 * A handle throws on a full disk. `File.write` with `append` raises an uncatchable exception there
 * on iOS, and can stop short without an error on Android.
 */
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const deviceFileSharing: FileSharing = {
  createFile(baseName, type) {
    const file = prepareFile(baseName, type);
    file.create();
    return {
      append: (bytes) => appendBytes(file, bytes),
      share: () => shareAsync(file.uri, { mimeType: MIME_TYPES[type] }),
    };
  },

  async printPdf(baseName, html, { width, height, margin }) {
    const file = prepareFile(baseName, 'pdf');
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only. Android takes the margins from the document's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. The default follows the phone's font size.
      textZoom: 100,
    });
    await new File(uri).move(file);
    return { share: () => shareAsync(file.uri, { mimeType: MIME_TYPES.pdf }) };
  },

  async encodePrintImage(jpeg, maxSideLength) {
    const sourceFile = prepareFile('source', 'jpg');
    sourceFile.write(jpeg);
    const scaledFile = new File(await convertToJpeg(sourceFile.uri, maxSideLength));
    const base64 = await scaledFile.base64();
    scaledFile.delete();
    sourceFile.delete();
    return `data:image/jpeg;base64,${base64}`;
  },

  deleteFiles: () => deleteIfPresent(new Directory(Paths.cache, ROOT_DIRECTORY_NAME)),
};
