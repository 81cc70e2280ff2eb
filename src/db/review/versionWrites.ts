import { eq } from 'drizzle-orm';

import type { Transaction } from '../database';
import { deleteRecords } from '../records/recordWrites';
import { getAggregate, type TypedRow } from '../sync/rowTypes';
import { deleteRows, saveRows } from '../syncedRows';
import { deleteVehicles } from '../vehicles/vehicleWrites';

/** Saves the content of `version` as a live row. The server revives what was deleted with it. */
export function saveVersion(
  transaction: Transaction,
  version: TypedRow,
  baseRevision: string,
): Promise<void> {
  const edit = { ...version.row, revision: baseRevision };
  return saveRows(transaction, getAggregate(version.type), [edit]);
}

/** Also deletes the live children of a row that is already deleted. */
export function deleteWithChildren(
  transaction: Transaction,
  { type, row }: TypedRow,
): Promise<void> {
  if (type === 'vehicle') return deleteVehicles(transaction, [row.id]);
  if (type === 'serviceRecord') return deleteRecords(transaction, [row.id]);
  const aggregate = getAggregate(type);
  return deleteRows(transaction, aggregate, eq(aggregate.table.id, row.id));
}
