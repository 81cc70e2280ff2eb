import { asc, countDistinct, eq, notExists, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { upsertRows } from '../bulk';
import type { Executor, Transaction } from '../database';
import { outbox, rejections, type SyncedRowType } from '../schema';
import type { SyncedRow } from '../syncedRows';

export interface OutboxEntry {
  sequenceNumber: number;
  type: SyncedRowType;
  baseRevision: string | null;
  row: SyncedRow;
}

export interface BatchLimits {
  maxEntryCount: number;
  /** Limits the JSON size of the rows. The first entry is exempt. */
  maxRowBytes: number;
}

/** Returns the oldest entries that fit `limits`. */
export async function readOutboxBatch(
  executor: Executor,
  limits: BatchLimits,
): Promise<OutboxEntry[]> {
  const candidates = await executor
    .select({
      sequenceNumber: outbox.sequenceNumber,
      type: outbox.type,
      // The server never stored a rejected revision, so its fix continues from that one's base.
      baseRevision: sql<string | null>`
        iif(${rejections.rowId} is null, ${outbox.baseRevision}, ${rejections.baseRevision})`,
      row: outbox.row,
      rowBytes: sql<number>`length(cast(${outbox.row} as blob))`,
    })
    .from(outbox)
    .leftJoin(
      rejections,
      sql`${rejections.rowId} = ${outbox.rowId} and ${rejections.revision} = ${outbox.baseRevision}`,
    )
    .orderBy(asc(outbox.sequenceNumber))
    .limit(limits.maxEntryCount);

  const entries: OutboxEntry[] = [];
  let totalBytes = 0;
  for (const { rowBytes, row, ...entry } of candidates) {
    totalBytes += rowBytes;
    if (entries.length > 0 && totalBytes > limits.maxRowBytes) break;
    entries.push({ ...entry, row: row as SyncedRow });
  }
  return entries;
}

export async function hasOutboxEntries(executor: Executor): Promise<boolean> {
  const entries = await executor.select({ rowId: outbox.rowId }).from(outbox).limit(1);
  return entries.length > 0;
}

/** Counts the rows that have a change waiting. Several saves of one row count once. */
export async function countWaitingRows(executor: Executor): Promise<number> {
  const [result] = await executor.select({ rowCount: countDistinct(outbox.rowId) }).from(outbox);
  return result?.rowCount ?? 0;
}

export function hasNoOutboxEntry(executor: Executor, rowId: SQLWrapper): SQL {
  return notExists(
    executor.select({ rowId: outbox.rowId }).from(outbox).where(eq(outbox.rowId, rowId)),
  );
}

/** Queues stored rows under their existing revisions. */
export function requeueRows(
  transaction: Transaction,
  type: SyncedRowType,
  changes: Pick<OutboxEntry, 'row' | 'baseRevision'>[],
): Promise<void> {
  const entries = changes.map(({ row, baseRevision }) => ({
    type,
    rowId: row.id,
    revision: row.revision,
    baseRevision,
    row,
  }));
  return upsertRows(transaction, outbox, entries);
}
