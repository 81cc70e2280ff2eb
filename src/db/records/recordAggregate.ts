import { getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { normalizeSearchText } from '@/domain/searchText';

import { isAnyOf, upsertRows } from '../bulk';
import type { Transaction } from '../database';
import { recordItems, recordParts, serviceRecords } from '../schema';
import { type Aggregate, NO_LIMIT } from '../syncedRows';

export type RecordRow = Omit<typeof serviceRecords.$inferSelect, 'searchText'>;

export const recordRowColumns = omit(getTableColumns(serviceRecords), ['searchText']);

export const recordAggregate: Aggregate<RecordRow> = {
  type: 'serviceRecord',
  table: serviceRecords,
  findRows: (executor, condition, limit = NO_LIMIT) =>
    executor.select(recordRowColumns).from(serviceRecords).where(condition).limit(limit),
  async storeRows(transaction, rows) {
    const searchableRows = rows.map((row) => ({ ...row, searchText: buildSearchText(row) }));
    await upsertRows(transaction, serviceRecords, searchableRows);
    await replaceLookupRows(transaction, rows);
    transaction.markChanged('ledger');
  },
};

function buildSearchText({ notes, vendor, parts }: RecordRow): string {
  return [notes, vendor ?? '', ...parts.map((part) => part.name)]
    .map(normalizeSearchText)
    .join('\n');
}

async function replaceLookupRows(transaction: Transaction, rows: RecordRow[]): Promise<void> {
  const recordIds = rows.map((row) => row.id);
  await transaction.delete(recordItems).where(isAnyOf(recordItems.recordId, recordIds));
  await transaction.delete(recordParts).where(isAnyOf(recordParts.recordId, recordIds));

  const itemRows: (typeof recordItems.$inferInsert)[] = [];
  const partRows: (typeof recordParts.$inferInsert)[] = [];
  for (const row of rows.filter(({ deletedAt }) => deletedAt === null)) {
    const { id: recordId, vehicleId, date, odometerMeters } = row;
    const lookup = { recordId, vehicleId, date, odometerMeters };
    for (const itemKey of row.itemKeys) {
      itemRows.push({ ...lookup, itemKey });
    }
    for (const [position, part] of row.parts.entries()) {
      partRows.push({
        ...lookup,
        ...part,
        position,
        normalizedName: normalizeSearchText(part.name),
      });
    }
  }
  await upsertRows(transaction, recordItems, itemRows);
  await upsertRows(transaction, recordParts, partRows);
}
