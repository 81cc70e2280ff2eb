import { sum } from 'es-toolkit';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Database } from '@/db/database';
import { ARCHIVE_ROW_TYPES, countArchiveRows, forEachRowPage } from '@/db/export/archiveRows';
import type { Timestamp } from '@/domain/model';
import { createWorkReporter, type TaskOptions } from '@/services/tasks/progress';

import { ExportLimitError } from '../exportTask';
import {
  ARCHIVE_VERSION,
  countPages,
  getPageName,
  getPhotoName,
  type Manifest,
  MANIFEST_NAME,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_COUNT,
  MAX_INFLATED_BYTES,
  measureWork,
  MISSING_PHOTOS_NAME,
  ROWS_PER_PHOTO,
  toArchiveRow,
} from './archiveFormat';

export interface ArchiveExportOptions extends TaskOptions {
  /** All vehicles when omitted. */
  vehicleId?: string;
  currency: string;
  exportedAt: Timestamp;
  /** Resolves to null or rejects when the photo is unavailable. */
  readPhoto(photoId: string): Promise<Uint8Array | null>;
  /** Receives the zip file piece by piece. */
  appendBytes(bytes: Uint8Array): void;
}

interface ZipWriter {
  addJson(name: string, value: unknown): void;
  addUncompressed(name: string, bytes: Uint8Array): void;
  finish(): void;
}

/** Throws an `ExportLimitError` rather than write an archive that the importer would refuse. */
function createZipWriter(appendBytes: ArchiveExportOptions['appendBytes']): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let zipError: Error | null = null;
  let archiveByteCount = 0;
  let jsonByteCount = 0;
  // fflate catches what this callback throws, so the chunks are written outside of it.
  const zip = new Zip((error, chunk) => {
    if (error) zipError = error;
    else pendingChunks.push(chunk);
  });

  function flushChunks(): void {
    if (zipError) throw zipError;
    for (const chunk of pendingChunks.splice(0)) {
      archiveByteCount += chunk.length;
      if (archiveByteCount > MAX_ARCHIVE_BYTES || jsonByteCount > MAX_INFLATED_BYTES) {
        throw new ExportLimitError(
          `The archive is too large: ${archiveByteCount} bytes, ${jsonByteCount} bytes of JSON.`,
        );
      }
      appendBytes(chunk);
    }
  }

  function addEntry(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): void {
    zip.add(entry);
    entry.push(bytes, true);
    flushChunks();
  }

  return {
    addJson(name: string, value: unknown): void {
      const bytes = strToU8(JSON.stringify(value));
      jsonByteCount += bytes.length;
      addEntry(new ZipDeflate(name, { level: 1 }), bytes);
    },
    addUncompressed: (name: string, bytes: Uint8Array) => addEntry(new ZipPassThrough(name), bytes),
    finish(): void {
      zip.end();
      flushChunks();
    },
  };
}

/** Writes the archive, holding one page or one photo at a time. The result counts left-out photos. */
export async function exportArchive(
  database: Database,
  { vehicleId, currency, exportedAt, readPhoto, ...options }: ArchiveExportOptions,
): Promise<{ missingPhotoCount: number }> {
  const writer = createZipWriter(options.appendBytes);
  const photoIds: string[] = [];
  let totalWork = 0;
  const reportWork = createWorkReporter(options, () => totalWork);

  // One read is one consistent snapshot, even while sync is running.
  await database.read(async (executor) => {
    const rowCounts = await countArchiveRows(executor, vehicleId);
    const entryCount = sum(Object.values(rowCounts).map(countPages)) + rowCounts.photo;
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new ExportLimitError(`The archive would have ${entryCount} entries.`);
    }
    totalWork = measureWork(rowCounts);
    writer.addJson(MANIFEST_NAME, {
      format: 'odoledger-archive',
      version: ARCHIVE_VERSION,
      exportedAt,
      currency,
      rowCounts,
    } satisfies Manifest);

    for (const type of ARCHIVE_ROW_TYPES) {
      await forEachRowPage(executor, { type, vehicleId }, (rows, pageIndex) => {
        writer.addJson(getPageName(type, pageIndex), rows.map(toArchiveRow));
        if (type === 'photo') photoIds.push(...rows.map(({ id }) => id));
        return reportWork(type === 'photo' ? 0 : rows.length);
      });
    }
  });

  const missingPhotoIds: string[] = [];
  for (const photoId of photoIds) {
    const jpeg = await readPhoto(photoId).catch(() => null);
    if (jpeg === null) missingPhotoIds.push(photoId);
    else writer.addUncompressed(getPhotoName(photoId), jpeg);
    await reportWork(ROWS_PER_PHOTO);
  }
  writer.addJson(MISSING_PHOTOS_NAME, missingPhotoIds);
  writer.finish();
  return { missingPhotoCount: missingPhotoIds.length };
}
