import { and, type SQL } from 'drizzle-orm';

import { isAnyOf, upsertRows } from '../bulk';
import type { Transaction } from '../database';
import { outbox, rejections } from '../schema';
import { hasNoOutboxEntry, type OutboxEntry, requeueRows } from './outboxQueue';
import { findRowsById, getParentId, ROW_TYPES_PARENTS_FIRST } from './rowTypes';

export type RejectionReason = Pick<typeof rejections.$inferSelect, 'code' | 'invalidFields'>;

export interface ChangeResult {
  entry: OutboxEntry;
  /** Null if the server accepted the change. */
  rejection: RejectionReason | null;
}

/** Removes the answered entries from the outbox, and records each row's latest rejection. */
export async function storeChangeResults(
  transaction: Transaction,
  results: ChangeResult[],
): Promise<void> {
  if (results.length === 0) return;
  const sequenceNumbers = results.map(({ entry }) => entry.sequenceNumber);
  await transaction.delete(outbox).where(isAnyOf(outbox.sequenceNumber, sequenceNumbers));

  const lastResults = new Map(results.map((result) => [result.entry.row.id, result]));
  await transaction.delete(rejections).where(isAnyOf(rejections.rowId, [...lastResults.keys()]));
  await upsertRows(transaction, rejections, [...lastResults.values()].flatMap(buildRejectionRows));
  transaction.markChanged('sync');
}

function buildRejectionRows({
  entry,
  rejection,
}: ChangeResult): (typeof rejections.$inferInsert)[] {
  if (rejection === null) return [];
  const { type, baseRevision, row } = entry;
  const missingParentId = rejection.code === 'unknown_parent' ? getParentId(row) : null;
  return [
    { ...rejection, rowId: row.id, type, revision: row.revision, baseRevision, missingParentId },
  ];
}

/** Queues the rejected rows that match `condition` again. Each stays rejected until it is accepted. */
export async function requeueRejectedRows(transaction: Transaction, condition: SQL): Promise<void> {
  const matches = await transaction
    .select({ type: rejections.type, rowId: rejections.rowId, base: rejections.baseRevision })
    .from(rejections)
    .where(and(condition, hasNoOutboxEntry(transaction, rejections.rowId)));
  if (matches.length === 0) return;

  const baseRevisions = new Map(matches.map(({ rowId, base }) => [rowId, base]));
  for (const type of ROW_TYPES_PARENTS_FIRST) {
    const rowIds = matches.filter((match) => match.type === type).map((match) => match.rowId);
    const rows = await findRowsById(transaction, type, rowIds);
    const changes = rows.map((row) => ({ row, baseRevision: baseRevisions.get(row.id) ?? null }));
    await requeueRows(transaction, type, changes);
  }
  transaction.markChanged('outbox');
}
