import { and, isNull, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { Timestamp } from '@/domain/model';

import { isAnyOf, upsertRows } from './bulk';
import type { Executor, Transaction } from './database';
import { outbox, type SyncedRowType } from './schema';

const ROWS_PER_BATCH = 1000;

export interface SyncedRow {
  id: string;
  revision: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

/** A value as read from the database. */
export type Stored<Value> = Value & { revision: string };

/**
 * A value to save. `revision` is the revision that the edit is based on, which for a form is the
 * one that it was opened on. It defaults to the stored revision.
 */
export type Edit<Value> = Value & { revision?: string };

/** `createdAt` applies to a new row only, and defaults to the start of the transaction. */
export type RowEdit<Row extends SyncedRow> = Edit<
  Omit<Row, keyof SyncedRow> & { id: string; createdAt?: Timestamp }
>;

type TextColumn<IsNotNull extends boolean> = AnySQLiteColumn<{ data: string; notNull: IsNotNull }>;

export type SyncedTable = SQLiteTable &
  Record<'id' | 'revision' | 'createdAt', TextColumn<true>> &
  Record<'deletedAt', TextColumn<false>>;

/** The storage of one synced type. `Row` is the shape that travels to the server. */
export interface Aggregate<Row extends SyncedRow> {
  type: SyncedRowType;
  table: SyncedTable;
  /** Includes tombstones unless `condition` excludes them. */
  findRows(executor: Executor, condition: SQL | undefined, limit?: number): Promise<Row[]>;
  /** Writes the rows unchanged and queues nothing. Local edits use `saveRows`. */
  storeRows(transaction: Transaction, rows: Row[]): Promise<void>;
}

/** SQLite treats a negative limit as none. */
export const NO_LIMIT = -1;

/** Defines an aggregate whose rows are exactly the rows of `table`. */
export function defineTableAggregate<Table extends SyncedTable & { $inferSelect: SyncedRow }>(
  type: SyncedRowType,
  table: Table,
): Aggregate<Table['$inferSelect']> {
  return {
    type,
    table,
    async findRows(executor, condition, limit = NO_LIMIT) {
      const rows = await executor.select().from<SQLiteTable>(table).where(condition).limit(limit);
      return rows as Table['$inferSelect'][];
    },
    async storeRows(transaction, rows) {
      await upsertRows<SQLiteTable>(transaction, table, rows);
      transaction.markChanged('ledger');
    },
  };
}

/** Creates or replaces rows, reviving tombstones, and queues them for sync. */
export async function saveRows<Row extends SyncedRow>(
  transaction: Transaction,
  aggregate: Aggregate<Row>,
  edits: RowEdit<Row>[],
): Promise<void> {
  const { table } = aggregate;
  const editedIds = edits.map((edit) => edit.id);
  const storedRows = await transaction
    .select({ id: table.id, revision: table.revision, createdAt: table.createdAt })
    .from(table)
    .where(isAnyOf(table.id, editedIds));
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));

  const changes = edits.map((edit) => {
    const storedRow = storedRowsById.get(edit.id);
    const createdAt = storedRow?.createdAt ?? edit.createdAt ?? transaction.startedAt;
    return {
      row: { ...edit, createdAt, deletedAt: null } as Row,
      baseRevision: edit.revision ?? storedRow?.revision ?? null,
    };
  });
  await writeChanges(transaction, aggregate, changes);
}

/** Saves the result of `update` for each live row that matches `condition`. */
export async function updateRows<Row extends SyncedRow>(
  transaction: Transaction,
  aggregate: Aggregate<Row>,
  condition: SQL | undefined,
  update: (row: Row) => Row,
): Promise<void> {
  const { table } = aggregate;
  const matches = await transaction
    .select({ id: table.id })
    .from(table)
    .where(and(condition, isNull(table.deletedAt)));
  for (const batch of chunk(matches, ROWS_PER_BATCH)) {
    const batchIds = batch.map((match) => match.id);
    const rows = await aggregate.findRows(transaction, isAnyOf(table.id, batchIds));
    const changes = rows.map((row) => ({ row: update(row), baseRevision: row.revision }));
    await writeChanges(transaction, aggregate, changes);
  }
}

/** Turns the live rows that match `condition` into tombstones, and queues them for sync. */
export function deleteRows<Row extends SyncedRow>(
  transaction: Transaction,
  aggregate: Aggregate<Row>,
  condition: SQL,
): Promise<void> {
  const deletedAt = transaction.startedAt;
  return updateRows(transaction, aggregate, condition, (row) => ({ ...row, deletedAt }));
}

/** Stores each row under a new revision and appends it to the outbox. */
async function writeChanges<Row extends SyncedRow>(
  transaction: Transaction,
  aggregate: Aggregate<Row>,
  changes: { row: Row; baseRevision: string | null }[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const entries = changes.map(({ row, baseRevision }) => {
    const revision = transaction.createUuid();
    return {
      type: aggregate.type,
      rowId: row.id,
      revision,
      baseRevision,
      row: { ...row, revision, updatedAt: transaction.startedAt },
    };
  });
  const revisedRows = entries.map((entry) => entry.row);
  await aggregate.storeRows(transaction, revisedRows);
  await upsertRows(transaction, outbox, entries);
  transaction.markChanged('outbox');
}
