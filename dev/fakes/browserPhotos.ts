import { launchImageLibraryAsync } from 'expo-image-picker';

import { convertToJpeg } from '@/services/photos/deviceImageConversion';
import type { PhotoFiles } from '@/services/photos/photoFiles';
import type { PhotoPicker } from '@/services/photos/photoPicker';

/** A browser has no expo-file-system, so each account's files are the entries of one `Cache`. */
export const browserPhotoFiles: PhotoFiles = {
  getDirectory(storageId) {
    const cacheName = `photos-${storageId}`;
    // As on a phone, a file keeps its URI. A new one would make its image load again.
    const urisByFileName = new Map<string, string>();

    async function findBlob(fileName: string): Promise<Blob | undefined> {
      return (await caches.match(`/${fileName}`, { cacheName }))?.blob();
    }

    async function readBlob(fileName: string): Promise<Blob> {
      const blob = await findBlob(fileName);
      if (blob === undefined) throw new Error(`The file ${fileName} does not exist`);
      return blob;
    }

    return {
      async findUri(fileName) {
        const blob = await findBlob(fileName);
        if (blob === undefined) return null;
        const uri = urisByFileName.get(fileName) ?? URL.createObjectURL(blob);
        urisByFileName.set(fileName, uri);
        return uri;
      },
      readBytes: async (fileName) => new Uint8Array(await (await readBlob(fileName)).arrayBuffer()),
      openFormFile: readBlob,
      async writeFile(fileName, bytes) {
        const blob = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
        await (await caches.open(cacheName)).put(`/${fileName}`, new Response(blob));
        urisByFileName.delete(fileName);
      },
      async deleteFile(fileName) {
        await (await caches.open(cacheName)).delete(`/${fileName}`);
      },
      async deleteDirectory() {
        await caches.delete(cacheName);
      },
    };
  },
};

/** Opens the file dialog for either source, and converts the images with the app's own code. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: source === 'library',
    });
    return (assets ?? []).map(({ uri }) => ({
      async readJpeg() {
        const response = await fetch(await convertToJpeg(uri));
        return new Uint8Array(await response.arrayBuffer());
      },
    }));
  },
  takePendingPhotos: async () => [],
  openSettings: () => Promise.resolve(),
};
