import { and, asc, count, type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { CalendarMonth } from '@/domain/calendarDate';
import { sumAmounts } from '@/domain/money';

import type { Executor } from '../database';
import { serviceRecords, vehicles } from '../schema';
import { buildHistoryCondition, type HistoryFilter } from './historyFilter';
import {
  IS_VISIBLE_RECORD,
  listRecordViews,
  NEWEST_FIRST,
  RECORD_ORDER_COLUMNS,
  type RecordCursor,
  type RecordView,
} from './recordQueries';

export const HISTORY_PAGE_SIZE = 50;

/** Selects the records next to `cursor`, without the record at `cursor`. */
export interface PageRequest {
  direction: 'older' | 'newer';
  cursor: RecordCursor;
}

export interface HistoryPage {
  /** Newest first. */
  records: RecordView[];
  olderPage: PageRequest | null;
  newerPage: PageRequest | null;
}

export interface HistoryTotals {
  recordCount: number;
  /** Like the monthly figures, it excludes what a previous owner paid. */
  spendMinor: number;
  spendMinorByMonth: Record<CalendarMonth, number>;
  hasPreviousOwnerRecords: boolean;
}

const OLDEST_FIRST = RECORD_ORDER_COLUMNS.map((column) => asc(column));

/** A row value with null compares as unknown. SQLite sorts null first, and so does this value. */
const UNKNOWN_ODOMETER = -1;

function matchPage({ direction, cursor }: PageRequest): SQL {
  const operator = sql.raw(direction === 'older' ? '<' : '>');
  const { date, odometerMeters, id } = serviceRecords;
  // The first comparison is redundant, but it lets SQLite seek in the index.
  return sql`${date} ${operator}= ${cursor.date}
    and (${date}, coalesce(${odometerMeters}, ${UNKNOWN_ODOMETER}), ${id})
    ${operator} (${cursor.date}, ${cursor.odometerMeters ?? UNKNOWN_ODOMETER}, ${cursor.id})`;
}

/** Reads one page by keyset, so its cost does not depend on its depth. Null is the first page. */
export async function readHistoryPage(
  executor: Executor,
  filter: HistoryFilter,
  request: PageRequest | null,
): Promise<HistoryPage> {
  const isBackward = request?.direction === 'newer';
  const filterCondition = await buildHistoryCondition(executor, filter);
  const views = await listRecordViews(executor, {
    condition: and(filterCondition, request ? matchPage(request) : undefined),
    order: isBackward ? OLDEST_FIRST : NEWEST_FIRST,
    limit: HISTORY_PAGE_SIZE + 1,
  });
  // Every record on this side of the cursor was deleted since the request was made.
  if (views.length === 0 && isBackward) return readHistoryPage(executor, filter, null);

  const hasMore = views.length > HISTORY_PAGE_SIZE;
  const records = views.slice(0, HISTORY_PAGE_SIZE);
  if (isBackward) records.reverse();

  const newestCursor = records[0]?.cursor ?? request?.cursor;
  const oldestCursor = records.at(-1)?.cursor;
  const hasNewer = isBackward ? hasMore : request !== null;
  const hasOlder = isBackward || hasMore;
  return {
    records,
    olderPage: hasOlder && oldestCursor ? { direction: 'older', cursor: oldestCursor } : null,
    newerPage: hasNewer && newestCursor ? { direction: 'newer', cursor: newestCursor } : null,
  };
}

export async function readHistoryTotals(
  executor: Executor,
  filter: HistoryFilter,
): Promise<HistoryTotals> {
  const { date, totalMinor, isPaidByPreviousOwner } = serviceRecords;
  const month = sql<CalendarMonth>`substr(${date}, 1, 7)`;
  const months = await executor
    .select({
      month,
      recordCount: count(),
      spendMinor: sql<number>`sum(iif(${isPaidByPreviousOwner}, 0, ${totalMinor}))`,
      hasPreviousOwnerRecords: sql`max(${isPaidByPreviousOwner})`.mapWith(Boolean),
    })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .where(and(IS_VISIBLE_RECORD, await buildHistoryCondition(executor, filter)))
    .groupBy(month);

  return {
    recordCount: sumBy(months, (row) => row.recordCount),
    spendMinor: sumAmounts(months.map((row) => row.spendMinor)),
    spendMinorByMonth: Object.fromEntries(months.map((row) => [row.month, row.spendMinor])),
    hasPreviousOwnerRecords: months.some((row) => row.hasPreviousOwnerRecords),
  };
}
