import { isEqual } from 'es-toolkit';

import type { Executor } from '@/db/database';
import type { ArchiveRowType } from '@/db/export/archiveRows';
import { findRowsById } from '@/db/sync/rowTypes';

import { type ArchiveRow, toArchiveRow } from './archiveFormat';

export interface RowComparison<Row> {
  /** The rows that the log lacks or has deleted. An import writes these and no others. */
  absentRows: Row[];
  /** How many of `absentRows` the log has deleted. */
  deletedCount: number;
  /** The live rows whose content differs from the archive's. */
  differentCount: number;
}

export async function compareRows<Type extends ArchiveRowType>(
  executor: Executor,
  type: Type,
  rows: ArchiveRow<Type>[],
): Promise<RowComparison<ArchiveRow<Type>>> {
  const rowIds = rows.map(({ id }) => id);
  const storedRows = await findRowsById(executor, type, rowIds);
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const comparison: RowComparison<ArchiveRow<Type>> = {
    absentRows: [],
    deletedCount: 0,
    differentCount: 0,
  };

  for (const row of rows) {
    const storedRow = storedRowsById.get(row.id);
    if (storedRow?.deletedAt === null) {
      const storedContent = { ...toArchiveRow(storedRow), createdAt: row.createdAt };
      if (!isEqual(storedContent, row)) comparison.differentCount += 1;
    } else {
      comparison.absentRows.push(row);
      if (storedRow) comparison.deletedCount += 1;
    }
  }
  return comparison;
}
