import type { Transaction } from '@/db/database';
import { addBatchRows, type ImportBatch, saveImportBatch } from '@/db/import/importBatches';
import { saveCurrency } from '@/db/preferences';
import { getAggregate, type RowByType } from '@/db/sync/rowTypes';
import { type RowEdit, saveRows } from '@/db/syncedRows';
import { listVehicles } from '@/db/vehicles/vehicleQueries';
import { isStandardItemKey } from '@/domain/model';
import { sumAmounts } from '@/domain/money';

import { createScheduler } from '../../import/scheduler';
import type { TaskOptions } from '../exportTask';
import { type ArchiveRow, measureWork, ROWS_PER_PHOTO } from './archiveFormat';
import { compareRows } from './compareRows';
import { type ArchivePlan, sumOwnSpend } from './planArchiveImport';

interface ArchiveWriteOptions extends TaskOptions {
  /** Saves the photo's row and file, and queues its upload. */
  storePhoto(transaction: Transaction, photo: ArchiveRow<'photo'>, jpeg: Uint8Array): Promise<void>;
}

type DataRowType = 'vehicle' | 'healthItem' | 'odometerReading' | 'serviceRecord';

/** Adds the rows that the log lacks. It compares again, since sync may have run after the plan. */
export async function writeArchiveImport(
  transaction: Transaction,
  { archive }: ArchivePlan,
  { storePhoto, onProgress, signal }: ArchiveWriteOptions,
): Promise<ImportBatch> {
  const scheduler = createScheduler(signal);
  const totalWork = measureWork(archive.manifest.rowCounts);
  let finishedWork = 0;
  const batch: ImportBatch = {
    id: transaction.createUuid(),
    fileName: archive.fileName,
    importedAt: transaction.startedAt,
    recordCount: 0,
    readingCount: 0,
    totalMinor: 0,
    purchaseChanges: [],
  };

  function reportWork(work: number): Promise<void> {
    finishedWork += work;
    onProgress?.(finishedWork / totalWork);
    return scheduler.yieldIfDue();
  }

  function noteForUndo(type: DataRowType | 'photo', rows: { id: string }[]): Promise<void> {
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
  await addRows('vehicle', (vehicles) => noteForUndo('vehicle', vehicles));
  // A standard item is deleted only with its vehicle.
  await addRows('healthItem', (items) =>
    noteForUndo(
      'healthItem',
      items.filter(({ key }) => !isStandardItemKey(key)),
    ),
  );
  await addRows('odometerReading', (readings) => {
    batch.readingCount += readings.length;
    return noteForUndo('odometerReading', readings);
  });
  await addRows('serviceRecord', (records) => {
    batch.recordCount += records.length;
    batch.totalMinor = sumAmounts([batch.totalMinor, sumOwnSpend(records)]);
    return noteForUndo('serviceRecord', records);
  });
  await archive.forEachPage('photo', async (rows) => {
    const { absentRows } = await compareRows(transaction, 'photo', rows);
    const photos = absentRows.filter(({ id }) => !archive.missingPhotoIds.has(id));
    for (const photo of photos) {
      await storePhoto(transaction, photo, await archive.readPhoto(photo.id));
      await reportWork(ROWS_PER_PHOTO);
    }
    await noteForUndo('photo', photos);
    await reportWork((rows.length - photos.length) * ROWS_PER_PHOTO);
  });

  await saveImportBatch(transaction, batch);
  return batch;
}
