import type { PhotoFiles } from '@/services/photos/photoFiles';

export interface MemoryPhotoFiles extends PhotoFiles {
  /** The content of each file, by `storageId/fileName`. */
  files: Map<string, Uint8Array>;
  /** While true, every write fails. */
  isDiskFull: boolean;
}

export function createMemoryPhotoFiles(): MemoryPhotoFiles {
  const files = new Map<string, Uint8Array>();

  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = files.get(path);
    if (bytes === undefined) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  const photoFiles: MemoryPhotoFiles = {
    files,
    isDiskFull: false,
    getDirectory(storageId) {
      const getPath = (fileName: string): string => `${storageId}/${fileName}`;
      return {
        findUri: async (fileName) =>
          files.has(getPath(fileName)) ? `file:///${getPath(fileName)}` : null,
        readBytes: (fileName) => readFile(getPath(fileName)),
        openFormFile: async (fileName) =>
          new Blob([new Uint8Array(await readFile(getPath(fileName)))], { type: 'image/jpeg' }),
        async writeFile(fileName, bytes) {
          if (photoFiles.isDiskFull) throw new Error(`ENOSPC: ${getPath(fileName)}`);
          files.set(getPath(fileName), bytes);
        },
        async deleteFile(fileName) {
          files.delete(getPath(fileName));
        },
        async deleteDirectory() {
          for (const path of files.keys()) {
            if (path.startsWith(getPath(''))) files.delete(path);
          }
        },
      };
    },
  };
  return photoFiles;
}
