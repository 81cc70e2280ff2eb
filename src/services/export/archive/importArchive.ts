import { noop } from 'es-toolkit';

import type { Database, Transaction } from '@/db/database';
import { addBatchRows, type ImportBatch, saveImportBatch } from '@/db/import/importBatches';
import { attachPhotos } from '@/db/photos/photoWrites';
import { saveCurrency } from '@/db/preferences';
import { getAggregate, type RowByType } from '@/db/sync/rowTypes';
import { type RowEdit, saveRows } from '@/db/syncedRows';
import { listVehicles } from '@/db/vehicles/vehicleQueries';
import { isStandardItemKey } from '@/domain/model';
import { sumAmounts } from '@/domain/money';
import { createWorkReporter, type TaskOptions } from '@/services/tasks/progress';

import type { PhotoStore } from '../../photos/photoStore';
import { type ArchiveRow, measureWork, ROWS_PER_PHOTO } from './archiveFormat';
import { compareRows } from './compareRows';
import { type ArchivePlan, sumOwnSpend } from './planArchiveImport';

interface ArchiveImportOptions extends TaskOptions {
  photos: Pick<PhotoStore, 'stageFile' | 'discardStagedFiles'>;
}

type DataRowType = 'vehicle' | 'healthItem' | 'odometerReading' | 'serviceRecord';

/** Compares the rows again, because sync may have changed the log after the plan was made. */
async function writeRows(
  transaction: Transaction,
  { archive, addedPhotos }: ArchivePlan,
  reportWork: (work: number) => Promise<void>,
): Promise<ImportBatch> {
  const batch: ImportBatch = {
    id: transaction.createUuid(),
    fileName: archive.fileName,
    importedAt: transaction.startedAt,
    recordCount: 0,
    readingCount: 0,
    totalMinor: 0,
    purchaseChanges: [],
  };

  function addToBatch(type: DataRowType | 'photo', rows: { id: string }[]): Promise<void> {
    const rowIds = rows.map(({ id }) => id);
    return addBatchRows(transaction, batch.id, type, rowIds);
  }

  function addRows<Type extends DataRowType>(
    type: Type,
    onAdded: (addedRows: ArchiveRow<Type>[]) => Promise<void>,
  ): Promise<void> {
    return archive.forEachPage(type, async (rows) => {
      const { absentRows } = await compareRows(transaction, type, rows);
      await saveRows(transaction, getAggregate(type), absentRows as RowEdit<RowByType[Type]>[]);
      await onAdded(absentRows);
      await reportWork(rows.length);
    });
  }

  if ((await listVehicles(transaction)).length === 0) {
    await saveCurrency(transaction, archive.manifest.currency);
  }
  await addRows('vehicle', (vehicles) => addToBatch('vehicle', vehicles));
  // A standard item is deleted only with its vehicle.
  await addRows('healthItem', (items) =>
    addToBatch(
      'healthItem',
      items.filter(({ key }) => !isStandardItemKey(key)),
    ),
  );
  await addRows('odometerReading', (readings) => {
    batch.readingCount += readings.length;
    return addToBatch('odometerReading', readings);
  });
  await addRows('serviceRecord', (records) => {
    batch.recordCount += records.length;
    batch.totalMinor = sumAmounts([batch.totalMinor, sumOwnSpend(records)]);
    return addToBatch('serviceRecord', records);
  });
  const { absentRows: photos } = await compareRows(transaction, 'photo', addedPhotos);
  await attachPhotos(transaction, photos);
  await addToBatch('photo', photos);

  await saveImportBatch(transaction, batch);
  return batch;
}

/** Copies the photo files, then adds the rows that the log lacks in one transaction. */
export async function importArchive(
  database: Database,
  plan: ArchivePlan,
  { photos, ...options }: ArchiveImportOptions,
): Promise<ImportBatch> {
  const { archive, addedPhotos } = plan;
  const totalWork = measureWork({ ...archive.manifest.rowCounts, photo: addedPhotos.length });
  const reportWork = createWorkReporter(options, () => totalWork);

  try {
    for (const { id } of addedPhotos) {
      await photos.stageFile(id, await archive.readPhoto(id));
      await reportWork(ROWS_PER_PHOTO);
    }
    return await database.write((transaction) => writeRows(transaction, plan, reportWork));
  } catch (error) {
    // If this fails too, the next start deletes the files.
    await photos.discardStagedFiles(addedPhotos.map(({ id }) => id)).catch(noop);
    throw error;
  }
}
