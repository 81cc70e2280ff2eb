import type { Database } from '@/db/database';
import type { ImportBatch } from '@/db/import/importBatches';
import { type ArchiveExportOptions, exportArchive } from '@/services/export/archive/exportArchive';
import { importArchive } from '@/services/export/archive/importArchive';
import { openArchive } from '@/services/export/archive/openArchive';
import { type ArchivePlan, planArchiveImport } from '@/services/export/archive/planArchiveImport';
import type { PhotoStore } from '@/services/photos/photoStore';
import type { TaskOptions } from '@/services/tasks/progress';

import { buildPickedFile } from '../fakes/fakeFilePicker';
import { concatenateBytes } from '../fakes/fakeFileSharing';
import { TEST_DATE } from './builders';

/** An `Account` is one. */
export interface ArchiveOwner {
  database: Database;
  photos: Pick<PhotoStore, 'readBytes' | 'stageFile' | 'discardStagedFiles'>;
}

export async function exportArchiveBytes(
  { database, photos }: ArchiveOwner,
  options: Partial<ArchiveExportOptions> = {},
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await exportArchive(database, {
    currency: 'USD',
    exportedAt: `${TEST_DATE}T12:00:00.000Z`,
    readPhoto: photos.readBytes,
    appendBytes: (bytes) => chunks.push(bytes),
    ...options,
  });
  return concatenateBytes(chunks);
}

export async function planArchiveBytes(
  database: Database,
  bytes: Uint8Array,
): Promise<ArchivePlan> {
  return planArchiveImport(await openArchive(buildPickedFile(bytes, 'archive.zip')), database);
}

export async function importArchiveBytes(
  { database, photos }: ArchiveOwner,
  bytes: Uint8Array,
  options: TaskOptions = {},
): Promise<ImportBatch> {
  return importArchive(database, await planArchiveBytes(database, bytes), { ...options, photos });
}
