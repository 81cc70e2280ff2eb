import { sumBy } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import { type ArchiveRowType, ROWS_PER_PAGE } from '@/db/export/archiveRows';

import type { PickedFile } from '../../import/filePicker';
import { ImportError } from '../../import/importError';
import {
  ARCHIVE_VERSION,
  type ArchiveRow,
  countPages,
  getPageName,
  getPageSchema,
  getPhotoName,
  type Manifest,
  MANIFEST_NAME,
  manifestSchema,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_BYTES,
  MAX_INFLATED_BYTES,
  MAX_PHOTO_BYTES,
  MISSING_PHOTOS_NAME,
  missingPhotosSchema,
  versionSchema,
} from './archiveFormat';
import {
  createDamageError,
  readZipDirectory,
  readZipEntry,
  startsWithEntry,
  type ZipEntry,
} from './zipReader';

/** Every method throws an `ImportError` for content that is not valid. */
export interface Archive {
  fileName: string;
  manifest: Manifest;
  /** The photos that were unavailable at the export. They have a row and no file. */
  missingPhotoIds: ReadonlySet<string>;
  forEachPage<Type extends ArchiveRowType>(
    type: Type,
    visitPage: (rows: ArchiveRow<Type>[]) => Promise<void>,
  ): Promise<void>;
  /** Checks the photo's directory entry without reading the photo. */
  checkPhoto(photoId: string): void;
  readPhoto(photoId: string): Promise<Uint8Array>;
}

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** An archive that was extracted and compressed again has its entries in a subdirectory. */
function findManifestEntry(entries: ZipEntry[]): ZipEntry | undefined {
  return entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_NAME);
}

/** True for a damaged archive too, so that it gets the archive's error message. */
export async function isArchiveFile(file: PickedFile): Promise<boolean> {
  try {
    return (
      (await startsWithEntry(file, MANIFEST_NAME)) ||
      findManifestEntry(await readZipDirectory(file)) !== undefined
    );
  } catch {
    // Not a readable zip file. The table importer reads it, or reports why it cannot.
    return false;
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw createDamageError(result.error);
  return result.data;
}

/** Reads the directory and the manifest only, so a refusal is quick for a file of any size. */
export async function openArchive(file: PickedFile): Promise<Archive> {
  if (file.byteCount > MAX_ARCHIVE_BYTES) throw new ImportError({ code: 'archiveTooLarge' });

  const entries = await readZipDirectory(file);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const directoryName = findManifestEntry(entries)?.name.slice(0, -MANIFEST_NAME.length) ?? '';

  function getEntry(name: string, maxByteCount: number): ZipEntry {
    const entry = entriesByName.get(directoryName + name);
    if (entry === undefined) throw createDamageError(`The archive lacks ${name}.`);
    if (Math.max(entry.originalSize, entry.compressedSize) > maxByteCount) {
      throw new ImportError({ code: 'archiveTooLarge' });
    }
    return entry;
  }

  async function readJson(name: string): Promise<unknown> {
    const bytes = await readZipEntry(file, getEntry(name, MAX_ENTRY_BYTES));
    try {
      return JSON.parse(strFromU8(bytes));
    } catch (error) {
      throw createDamageError(error);
    }
  }

  const manifestJson = await readJson(MANIFEST_NAME);
  if (parseValue(versionSchema, manifestJson).version > ARCHIVE_VERSION) {
    throw new ImportError({ code: 'newerArchive' });
  }
  const manifest = parseValue(manifestSchema, manifestJson);
  // Photos do not compress, so only the JSON can make the content larger than the file.
  const contentSize = sumBy(entries, (entry) => Math.max(entry.originalSize, entry.compressedSize));
  if (contentSize > file.byteCount + MAX_INFLATED_BYTES) {
    throw new ImportError({ code: 'archiveTooLarge' });
  }
  const getPhotoEntry = (photoId: string) => getEntry(getPhotoName(photoId), MAX_PHOTO_BYTES);

  return {
    fileName: file.name,
    manifest,
    missingPhotoIds: new Set(parseValue(missingPhotosSchema, await readJson(MISSING_PHOTOS_NAME))),
    async forEachPage(type, visitPage) {
      const rowCount = manifest.rowCounts[type];
      for (let pageIndex = 0; pageIndex < countPages(rowCount); pageIndex += 1) {
        const pageRowCount = Math.min(ROWS_PER_PAGE, rowCount - pageIndex * ROWS_PER_PAGE);
        const pageJson = await readJson(getPageName(type, pageIndex));
        await visitPage(parseValue(getPageSchema(type, pageRowCount), pageJson));
      }
    },
    checkPhoto: getPhotoEntry,
    async readPhoto(photoId) {
      const jpeg = await readZipEntry(file, getPhotoEntry(photoId));
      if (!JPEG_SIGNATURE.every((byte, index) => jpeg[index] === byte)) {
        throw createDamageError(`Photo ${photoId} is not a JPEG.`);
      }
      return jpeg;
    },
  };
}
