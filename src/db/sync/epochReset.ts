import { and, eq, gt, max, min, sql } from 'drizzle-orm';

import type { Transaction } from '../database';
import { requeueUploadedPhotos } from '../photos/uploadStates';
import { outbox, rejections, type SyncedRowType } from '../schema';
import { hasNoOutboxEntry, requeueRows } from './outboxQueue';
import { getAggregate, ROW_TYPES_PARENTS_FIRST } from './rowTypes';
import { storePullPosition } from './syncState';

const ROWS_PER_READ = 1000;

/**
 * Starts over with a server that has lost data: queues every row under its existing revision, which
 * the server ignores if it has seen it, and pulls from the beginning.
 */
export async function resetToEpoch(transaction: Transaction, epoch: string): Promise<void> {
  await transaction.delete(rejections);
  for (const type of ROW_TYPES_PARENTS_FIRST) {
    await moveEntriesToEnd(transaction, type);
    await requeueSettledRows(transaction, type);
  }
  await requeueUploadedPhotos(transaction);
  await storePullPosition(transaction, { epoch, cursor: 0, hasMorePages: true });
  transaction.markChanged('sync');
}

/** Keeps the entries' order, and puts them behind the parents that were just queued. */
async function moveEntriesToEnd(transaction: Transaction, type: SyncedRowType): Promise<void> {
  const [range] = await transaction
    .select({ first: min(outbox.sequenceNumber), last: max(outbox.sequenceNumber) })
    .from(outbox);
  const offset = (range?.last ?? 0) - (range?.first ?? 0) + 1;
  await transaction
    .update(outbox)
    .set({ sequenceNumber: sql`${outbox.sequenceNumber} + ${offset}` })
    .where(eq(outbox.type, type));
}

/** Queues the rows that have no entry, one window of SQLite's `rowid` at a time. */
async function requeueSettledRows(transaction: Transaction, type: SyncedRowType): Promise<void> {
  const aggregate = getAggregate(type);
  const { table } = aggregate;
  const rowid = sql<number>`${table}.rowid`;
  const [range] = await transaction.select({ last: max(rowid).mapWith(Number) }).from(table);
  for (let start = 0; start < (range?.last ?? 0); start += ROWS_PER_READ) {
    const window = and(gt(rowid, start), sql`${rowid} <= ${start + ROWS_PER_READ}`);
    const rows = await aggregate.findRows(
      transaction,
      and(window, hasNoOutboxEntry(transaction, table.id)),
    );
    await requeueRows(
      transaction,
      type,
      rows.map((row) => ({ row, baseRevision: null })),
    );
  }
}
