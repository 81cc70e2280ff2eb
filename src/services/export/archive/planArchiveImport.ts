import type { Database } from '@/db/database';
import type { ArchiveRowCounts, ArchiveRowType } from '@/db/export/archiveRows';
import { listVehicles } from '@/db/vehicles/vehicleQueries';
import type { CalendarDate } from '@/domain/model';
import { sumAmounts } from '@/domain/money';
import { createScheduler } from '@/services/tasks/scheduler';

import type { ArchiveRow } from './archiveFormat';
import { compareRows } from './compareRows';
import type { Archive } from './openArchive';
import { createDamageError } from './zipReader';

export interface ArchiveVehicle {
  id: string;
  name: string;
  isNew: boolean;
  addedRecordCount: number;
}

/** What an import would add to the log as it is now. */
export interface ArchivePlan {
  archive: Archive;
  vehicles: ArchiveVehicle[];
  addedCounts: ArchiveRowCounts;
  addedPhotos: ArchiveRow<'photo'>[];
  totalMinor: number;
  firstDate: CalendarDate | null;
  lastDate: CalendarDate | null;
  /** The added rows that were deleted in this log. */
  deletedCount: number;
  /** The rows that the log has in another version, which it keeps. */
  differentCount: number;
  /** An account without vehicles takes the archive's currency. */
  adoptsCurrency: boolean;
}

export function sumOwnSpend(records: ArchiveRow<'serviceRecord'>[]): number {
  const ownRecords = records.filter(({ isPaidByPreviousOwner }) => !isPaidByPreviousOwner);
  return sumAmounts(ownRecords.map(({ totalMinor }) => totalMinor));
}

/** Validates every row and its references, and writes nothing. */
export async function planArchiveImport(
  archive: Archive,
  database: Database,
  signal?: AbortSignal,
): Promise<ArchivePlan> {
  const scheduler = createScheduler(signal);
  const typesById = new Map<string, ArchiveRowType>();
  const vehiclesById = new Map<string, ArchiveVehicle>();
  const plan: Omit<ArchivePlan, 'vehicles'> = {
    archive,
    addedCounts: { vehicle: 0, healthItem: 0, odometerReading: 0, serviceRecord: 0, photo: 0 },
    addedPhotos: [],
    totalMinor: 0,
    firstDate: null,
    lastDate: null,
    deletedCount: 0,
    differentCount: 0,
    adoptsCurrency: (await database.read(listVehicles)).length === 0,
  };

  function checkParent(parentId: string, parentType: ArchiveRowType): void {
    if (typesById.get(parentId) !== parentType) {
      throw createDamageError(`The archive lacks ${parentType} ${parentId}.`);
    }
  }

  /** Returns the rows that the import would add. */
  async function planRows<Type extends ArchiveRowType>(
    type: Type,
    rows: ArchiveRow<Type>[],
  ): Promise<ArchiveRow<Type>[]> {
    for (const { id } of rows) {
      if (typesById.has(id)) throw createDamageError(`The id ${id} occurs twice.`);
      typesById.set(id, type);
    }
    const comparison = await database.read((executor) => compareRows(executor, type, rows));
    plan.addedCounts[type] += comparison.absentRows.length;
    plan.deletedCount += comparison.deletedCount;
    plan.differentCount += comparison.differentCount;
    await scheduler.yieldIfDue();
    return comparison.absentRows;
  }

  await archive.forEachPage('vehicle', async (rows) => {
    const addedRows = new Set(await planRows('vehicle', rows));
    for (const row of rows) {
      const { id, name } = row;
      vehiclesById.set(id, { id, name, isNew: addedRows.has(row), addedRecordCount: 0 });
    }
  });
  for (const type of ['healthItem', 'odometerReading'] as const) {
    await archive.forEachPage(type, async (rows) => {
      rows.forEach(({ vehicleId }) => checkParent(vehicleId, 'vehicle'));
      await planRows(type, rows);
    });
  }
  await archive.forEachPage('serviceRecord', async (rows) => {
    rows.forEach(({ vehicleId }) => checkParent(vehicleId, 'vehicle'));
    const addedRows = await planRows('serviceRecord', rows);
    plan.totalMinor = sumAmounts([plan.totalMinor, sumOwnSpend(addedRows)]);
    for (const { vehicleId, date } of addedRows) {
      const vehicle = vehiclesById.get(vehicleId);
      if (vehicle) vehicle.addedRecordCount += 1;
      if (plan.firstDate === null || date < plan.firstDate) plan.firstDate = date;
      if (plan.lastDate === null || date > plan.lastDate) plan.lastDate = date;
    }
  });
  await archive.forEachPage('photo', async (rows) => {
    const availableRows = rows.filter(({ id }) => !archive.missingPhotoIds.has(id));
    for (const { id, recordId } of availableRows) {
      checkParent(recordId, 'serviceRecord');
      archive.checkPhoto(id);
    }
    plan.addedPhotos.push(...(await planRows('photo', availableRows)));
  });

  return { ...plan, vehicles: [...vehiclesById.values()] };
}
