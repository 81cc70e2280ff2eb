import { noop } from 'es-toolkit';
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { PickedFile } from '../../import/filePicker';
import { ImportError } from '../../import/importError';

// Random access to a zip file, by its central directory. fflate offers none: `unzipSync` needs the
// whole file in memory, and `Unzip` finds the end of a streamed entry by scanning for a signature,
// which about every second gigabyte of photos contains by chance.

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  checksum: number;
  compressedSize: number;
  originalSize: number;
  headerOffset: number;
}

interface FieldReader {
  bytes: Uint8Array;
  getUint16: (fieldOffset: number) => number;
  getUint32: (fieldOffset: number) => number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

/** The signatures, fixed sizes and field offsets of the three record types. */
const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  originalSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };

const DEFLATE_METHOD = 8;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_SIZE = 16 * 1024 * 1024;

/** Deflate expands at most about 1,000 times, which bounds the output of one slice. */
const SLICE_SIZE = 8192;

export function createDamageError(cause: unknown): ImportError {
  return new ImportError({ code: 'damagedArchive' }, { cause });
}

async function readFields(file: PickedFile, offset: number, size: number): Promise<FieldReader> {
  const bytes = await file.readRange(offset, size);
  if (bytes.length < size) throw createDamageError(`The file ends before ${offset + size}.`);

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    bytes,
    getUint16: (fieldOffset: number) => view.getUint16(fieldOffset, true),
    getUint32: (fieldOffset: number) => view.getUint32(fieldOffset, true),
  };
}

/** Whether the file's first entry has the ASCII name `name`. Works for a truncated file too. */
export async function startsWithEntry(file: PickedFile, name: string): Promise<boolean> {
  if (file.byteCount < LOCAL_HEADER.size + name.length) return false;

  const header = await readFields(file, 0, LOCAL_HEADER.size + name.length);
  return (
    header.getUint32(0) === LOCAL_HEADER.signature &&
    strFromU8(header.bytes.subarray(LOCAL_HEADER.size), true) === name
  );
}

async function locateDirectory(file: PickedFile): Promise<DirectoryLocation> {
  const tailSize = Math.min(file.byteCount, END_RECORD.size + MAX_COMMENT_LENGTH);
  const tail = await readFields(file, file.byteCount - tailSize, tailSize);
  for (let start = tailSize - END_RECORD.size; start >= 0; start -= 1) {
    if (tail.getUint32(start) !== END_RECORD.signature) continue;
    return {
      entryCount: tail.getUint16(start + END_RECORD.entryCount),
      size: tail.getUint32(start + END_RECORD.directorySize),
      offset: tail.getUint32(start + END_RECORD.directoryOffset),
    };
  }
  throw createDamageError('The file has no end of central directory record.');
}

export async function readZipDirectory(file: PickedFile): Promise<ZipEntry[]> {
  const { entryCount, size, offset } = await locateDirectory(file);
  if (size > MAX_DIRECTORY_SIZE) throw createDamageError(`The directory has ${size} bytes.`);

  const { bytes, getUint16, getUint32 } = await readFields(file, offset, size);
  const entries: ZipEntry[] = [];
  for (let start = 0; entries.length < entryCount;) {
    const nameStart = start + DIRECTORY_HEADER.size;
    if (nameStart > size || getUint32(start) !== DIRECTORY_HEADER.signature) {
      throw createDamageError(`Directory entry ${entries.length} is malformed.`);
    }
    const nameEnd = nameStart + getUint16(start + DIRECTORY_HEADER.nameLength);
    entries.push({
      name: strFromU8(bytes.subarray(nameStart, nameEnd), true),
      isDeflated: getUint16(start + DIRECTORY_HEADER.method) === DEFLATE_METHOD,
      checksum: getUint32(start + DIRECTORY_HEADER.checksum),
      compressedSize: getUint32(start + DIRECTORY_HEADER.compressedSize),
      originalSize: getUint32(start + DIRECTORY_HEADER.originalSize),
      headerOffset: getUint32(start + DIRECTORY_HEADER.headerOffset),
    });
    start =
      nameEnd +
      getUint16(start + DIRECTORY_HEADER.extraLength) +
      getUint16(start + DIRECTORY_HEADER.commentLength);
  }
  return entries;
}

/** Inflates in slices, so that an entry that exceeds `originalSize` fails at once. */
function inflateBytes(compressedBytes: Uint8Array, originalSize: number): Uint8Array {
  const content = new Uint8Array(originalSize);
  let byteCount = 0;
  const inflate = new Inflate((bytes) => {
    content.set(bytes, byteCount);
    byteCount += bytes.length;
  });
  try {
    for (let start = 0; start < compressedBytes.length; start += SLICE_SIZE) {
      const end = start + SLICE_SIZE;
      inflate.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    }
  } catch (error) {
    throw createDamageError(error);
  }
  return content;
}

/** fflate exposes its CRC-32 only as a property of an entry that is being written. */
function calculateChecksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = noop;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Allocates the entry's declared sizes, so the caller checks them first. */
export async function readZipEntry(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readFields(file, entry.headerOffset, LOCAL_HEADER.size);
  const contentOffset =
    entry.headerOffset +
    LOCAL_HEADER.size +
    header.getUint16(LOCAL_HEADER.nameLength) +
    header.getUint16(LOCAL_HEADER.extraLength);
  const { bytes } = await readFields(file, contentOffset, entry.compressedSize);
  const content = entry.isDeflated ? inflateBytes(bytes, entry.originalSize) : bytes;
  if (calculateChecksum(content) !== entry.checksum) {
    throw createDamageError(`The checksum of ${entry.name} does not match.`);
  }
  return content;
}
