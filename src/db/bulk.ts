import { type Column, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { Transaction } from './database';

const ROWS_PER_STATEMENT = 1000;

/**
 * Inserts `rows`, replacing any with the same primary key. An omitted column is stored as null.
 * Each statement binds one JSON array, which is much faster than one parameter per value.
 */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const columnValues = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  for (const batch of chunk<Record<string, unknown>>(rows, ROWS_PER_STATEMENT)) {
    const tuples = JSON.stringify(batch.map((row) => columns.map(([key]) => row[key])));
    // Without `materialized`, json_each renders `value` again for each column.
    await transaction.run(sql`
      with tuples as materialized (select value from json_each(${tuples}))
      insert or replace into ${table} (${columnNames}) select ${columnValues} from tuples`);
  }
}

/** Like drizzle's `inArray`, but with one parameter, so `values` may have any length. */
export function isAnyOf(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
