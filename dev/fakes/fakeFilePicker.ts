import { strToU8 } from 'fflate';

import type { FilePicker, PickedFile } from '@/services/import/filePicker';

export function buildPickedFile(content: string | Uint8Array, name = 'log.csv'): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return {
    name,
    byteCount: bytes.length,
    readBytes: () => Promise.resolve(bytes),
    readRange: (offset, byteCount) => Promise.resolve(bytes.subarray(offset, offset + byteCount)),
  };
}

export function wrapBlob(blob: Blob, name: string): PickedFile {
  const readBlob = async (part: Blob) => new Uint8Array(await part.arrayBuffer());
  return {
    name,
    byteCount: blob.size,
    readBytes: () => readBlob(blob),
    readRange: (offset, byteCount) => readBlob(blob.slice(offset, offset + byteCount)),
  };
}

export interface FakeFilePicker extends FilePicker {
  /** What the user picks next. Null cancels. */
  nextFile: PickedFile | null;
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    nextFile: null,
    pickFile: () => Promise.resolve(picker.nextFile),
  };
  return picker;
}
