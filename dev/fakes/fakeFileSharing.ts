import { toBase64 } from '@exodus/bytes/base64.js';
import { strToU8 } from 'fflate';

import type { FileSharing } from '@/services/sharing/fileSharing';

export interface FakeSharedFile {
  name: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface FakeFileSharing extends FileSharing {
  sharedFiles: FakeSharedFile[];
  /** Makes every write fail. */
  isStorageFull: boolean;
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const content = new Uint8Array(chunks.reduce((byteCount, { length }) => byteCount + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}

/** Keeps the files in memory. It cannot print, so a report is shared as its HTML. */
export function createFakeFileSharing(onShare?: (file: FakeSharedFile) => void): FakeFileSharing {
  function createFile(baseName: string, extension: string) {
    const chunks: Uint8Array[] = [];
    return {
      append(bytes: Uint8Array) {
        if (sharing.isStorageFull) throw new Error('No space left on device');
        chunks.push(bytes.slice());
      },
      async share() {
        const file = { name: `${baseName}.${extension}`, content: concatenateBytes(chunks) };
        sharing.sharedFiles.push(file);
        onShare?.(file);
      },
    };
  }

  const sharing: FakeFileSharing = {
    sharedFiles: [],
    isStorageFull: false,
    createFile,
    async printPdf(baseName, html) {
      const file = createFile(baseName, 'html');
      file.append(strToU8(html));
      return file;
    },
    encodePrintImage: async (jpeg) => `data:image/jpeg;base64,${toBase64(jpeg)}`,
    deleteFiles() {
      sharing.sharedFiles = [];
    },
  };
  return sharing;
}
