import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfPresent } from '@/services/storage/deviceFiles';

import type { PhotoFiles } from './photoFiles';

const TEMPORARY_FILE_NAME = 'incomplete.tmp';

export const devicePhotoFiles: PhotoFiles = {
  getDirectory(storageId) {
    const directory = new Directory(Paths.document, 'photos', storageId);
    return {
      async findUri(fileName) {
        const file = new File(directory, fileName);
        return file.exists ? file.uri : null;
      },
      readBytes: (fileName) => new File(directory, fileName).bytes(),
      async openFormFile(fileName) {
        return { uri: new File(directory, fileName).uri, name: fileName, type: 'image/jpeg' };
      },
      // Synchronous throughout, so that two writes cannot share the temporary file.
      async writeFile(fileName, bytes) {
        directory.create({ intermediates: true, idempotent: true });
        const file = new File(directory, TEMPORARY_FILE_NAME);
        try {
          file.write(bytes);
          // Android makes one channel write, which can stop short on a full disk without an error.
          if (file.size !== bytes.length) {
            throw new Error(`Wrote ${file.size} of ${bytes.length} bytes of ${fileName}`);
          }
          file.moveSync(new File(directory, fileName), { overwrite: true });
        } finally {
          deleteIfPresent(new File(directory, TEMPORARY_FILE_NAME));
        }
      },
      deleteFile: async (fileName) => deleteIfPresent(new File(directory, fileName)),
      deleteDirectory: async () => deleteIfPresent(directory),
    };
  },
};
