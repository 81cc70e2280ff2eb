import { eq } from 'drizzle-orm';

import { isAnyOf } from '../bulk';
import type { Transaction } from '../database';
import { outbox, rejections, type SyncedRowType } from '../schema';
import type { SyncedRow } from '../syncedRows';
import { requeueRejectedRows } from './changeResults';
import { findRowsById, getAggregate, ROW_TYPES_PARENTS_FIRST, type RowByType } from './rowTypes';

/** A tombstone whose content the server has erased. */
export type ErasedRow = Pick<SyncedRow, 'id' | 'revision' | 'deletedAt'> & { type: SyncedRowType };

export interface PulledRows {
  rows: { [Type in SyncedRowType]: RowByType[Type][] };
  erasedRows: ErasedRow[];
}

/** Stores the server's rows, except those that have a local change waiting or rejected. */
export async function storePulledRows(transaction: Transaction, page: PulledRows): Promise<void> {
  for (const type of ROW_TYPES_PARENTS_FIRST) {
    const tombstones = await completeErasedRows(transaction, type, page.erasedRows);
    await storeRowsOfType(transaction, type, [...page.rows[type], ...tombstones]);
  }
  const parentIds = [...page.rows.vehicle, ...page.rows.serviceRecord].map((row) => row.id);
  await requeueRejectedRows(transaction, isAnyOf(rejections.missingParentId, parentIds));
}

/** Gives each erased row the content that this phone holds. Rows that it never had are dropped. */
async function completeErasedRows<Type extends SyncedRowType>(
  transaction: Transaction,
  type: Type,
  erasedRows: ErasedRow[],
): Promise<RowByType[Type][]> {
  const deletions = new Map(
    erasedRows
      .filter((row) => row.type === type)
      .map(({ id, revision, deletedAt }) => [id, { revision, deletedAt }]),
  );
  const localRows = await findRowsById(transaction, type, [...deletions.keys()]);
  return localRows.map((row) => ({ ...row, ...deletions.get(row.id) }));
}

async function storeRowsOfType<Type extends SyncedRowType>(
  transaction: Transaction,
  type: Type,
  rows: RowByType[Type][],
): Promise<void> {
  if (rows.length === 0) return;
  const aggregate = getAggregate(type);
  const { table } = aggregate;
  const rowIds = rows.map((row) => row.id);
  const localRows = await transaction
    .select({
      id: table.id,
      revision: table.revision,
      waitingCount: transaction.$count(outbox, eq(outbox.rowId, table.id)),
      rejectedRevision: rejections.revision,
    })
    .from(table)
    .leftJoin(rejections, eq(rejections.rowId, table.id))
    .where(isAnyOf(table.id, rowIds));
  const localRowsById = new Map(localRows.map((row) => [row.id, row]));

  const newRows: RowByType[Type][] = [];
  for (const row of rows) {
    const localRow = localRowsById.get(row.id);
    if (localRow?.rejectedRevision) {
      await storeServerVersion(transaction, row, localRow.rejectedRevision);
    } else if (!localRow?.waitingCount && localRow?.revision !== row.revision) {
      newRows.push(row);
    }
  }
  if (newRows.length > 0) await aggregate.storeRows(transaction, newRows);
}

/** Keeps the server's version of a rejected row, so that discarding the change needs no request. */
async function storeServerVersion(
  transaction: Transaction,
  row: SyncedRow,
  rejectedRevision: string,
): Promise<void> {
  const rejection = eq(rejections.rowId, row.id);
  // After a server restore, another phone can deliver the very revision that was rejected here.
  await (row.revision === rejectedRevision
    ? transaction.delete(rejections).where(rejection)
    : transaction.update(rejections).set({ serverRow: row }).where(rejection));
  transaction.markChanged('sync');
}
