import { and, asc, eq, isNotNull, notExists, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Executor, Transaction } from '../database';
import { rejections, serviceRecords, vehicles } from '../schema';
import { type RejectionReason, requeueRejectedRows } from '../sync/changeResults';
import { hasNoOutboxEntry } from '../sync/outboxQueue';
import { findTypedRows, getAggregate, type TypedRow } from '../sync/rowTypes';

export interface RejectedChange extends RejectionReason {
  /** The version on this phone. */
  local: TypedRow;
}

/** Leaves out rows that are being sent again, and rows whose parent has a Review entry itself. */
function matchListedRejections(executor: Executor): SQL | undefined {
  const { rowId, missingParentId } = rejections;
  const parentRejections = alias(rejections, 'parent_rejections');
  return and(
    hasNoOutboxEntry(executor, rowId),
    notExists(
      executor.select().from(parentRejections).where(eq(parentRejections.rowId, missingParentId)),
    ),
    ...[vehicles, serviceRecords].map((table) =>
      notExists(
        executor
          .select({ id: table.id })
          .from(table)
          .where(and(eq(table.id, missingParentId), isNotNull(table.deletedAt))),
      ),
    ),
  );
}

/** Counts every rejected row that is not being sent again, whether or not Review lists it. */
export function countRejectedRows(executor: Executor): Promise<number> {
  return executor.$count(rejections, hasNoOutboxEntry(executor, rejections.rowId));
}

export function countRejectedChanges(executor: Executor): Promise<number> {
  return executor.$count(rejections, matchListedRejections(executor));
}

export async function listRejectedChanges(
  executor: Executor,
  limit: number,
): Promise<RejectedChange[]> {
  const { type, rowId, code, invalidFields } = rejections;
  const rows = await executor
    .select({ type, id: rowId, code, invalidFields })
    .from(rejections)
    .where(matchListedRejections(executor))
    .orderBy(asc(rowId))
    .limit(limit);
  const localRows = await findTypedRows(executor, rows);
  return rows.flatMap((row) => {
    const local = localRows.get(row.id);
    return local ? [{ local, code: row.code, invalidFields: row.invalidFields }] : [];
  });
}

export function retryRejectedChange(
  transaction: Transaction,
  { local }: RejectedChange,
): Promise<void> {
  return requeueRejectedRows(transaction, eq(rejections.rowId, local.row.id));
}

/** Returns the row to the server's version. One that the server never had is deleted here only. */
export async function discardRejectedChange(
  transaction: Transaction,
  { local }: RejectedChange,
): Promise<void> {
  const [rejection] = await transaction
    .delete(rejections)
    .where(and(eq(rejections.rowId, local.row.id), hasNoOutboxEntry(transaction, rejections.rowId)))
    .returning();
  if (rejection === undefined) return;
  const serverRow = rejection.serverRow as TypedRow['row'] | null;
  await getAggregate(local.type).storeRows(transaction, [
    serverRow ?? {
      ...local.row,
      revision: transaction.createUuid(),
      deletedAt: transaction.startedAt,
    },
  ]);
  transaction.markChanged('sync');
}
