import { and, count, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Executor, Transaction } from '../database';
import { healthItems, odometerReadings, photos, serviceRecords, vehicles } from '../schema';
import { findTypedRows, type TypedRow } from '../sync/rowTypes';
import { saveVersion } from './versionWrites';

/** A deleted row with live children, which a phone saved without having seen the deletion. */
export interface OrphanGroup {
  parent: TypedRow;
  orphanCount: number;
}

interface DeletedParent {
  type: 'vehicle' | 'serviceRecord';
  id: string;
  orphanCount: number;
}

export async function listDeletedParents(executor: Executor): Promise<DeletedParent[]> {
  const childCounts = [serviceRecords, odometerReadings, healthItems].map((table) =>
    executor.$count(table, and(eq(table.vehicleId, vehicles.id), isNull(table.deletedAt))),
  );
  const orphanCount = sql<number>`${sql.join(childCounts, sql` + `)}`;
  const deletedVehicles = await executor
    .select({ id: vehicles.id, orphanCount })
    .from(vehicles)
    .where(and(isNotNull(vehicles.deletedAt), gt(orphanCount, 0)));
  const deletedRecords = await executor
    .select({ id: photos.recordId, orphanCount: count() })
    .from(photos)
    .innerJoin(serviceRecords, eq(serviceRecords.id, photos.recordId))
    .where(and(isNull(photos.deletedAt), isNotNull(serviceRecords.deletedAt)))
    .groupBy(photos.recordId);

  return [
    ...deletedVehicles.map((row) => ({ ...row, type: 'vehicle' as const })),
    ...deletedRecords.map((row) => ({ ...row, type: 'serviceRecord' as const })),
  ];
}

export async function listOrphanGroups(executor: Executor, limit: number): Promise<OrphanGroup[]> {
  const deletedParents = (await listDeletedParents(executor)).slice(0, limit);
  const parents = await findTypedRows(executor, deletedParents);
  return deletedParents.flatMap(({ id, orphanCount }) => {
    const parent = parents.get(id);
    return parent ? [{ parent, orphanCount }] : [];
  });
}

export function restoreParent(transaction: Transaction, { parent }: OrphanGroup): Promise<void> {
  return saveVersion(transaction, parent, parent.row.revision);
}
