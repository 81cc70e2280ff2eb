import { and, count, countDistinct, eq, exists, gte, isNull, type SQL, sql } from 'drizzle-orm';

import { getTrailingRange } from '@/domain/costTrend';
import type { CalendarDate } from '@/domain/model';
import {
  CATEGORY_WINDOW_MONTH_COUNT,
  compareIssues,
  MIN_CATEGORY_RECORD_COUNT,
  MIN_REPAIR_RECORD_COUNT,
  REPAIR_WINDOW_MONTH_COUNT,
  type IssueSubject,
  type RecurringIssue,
} from '@/domain/recurringIssues';

import type { Executor } from '../database';
import { listRecordViews, type RecordView } from '../records/recordQueries';
import { healthItems, recordItems, recordParts, serviceRecords, vehicles } from '../schema';
import { listSpendByCategory, matchOwnRecords, type SpendFilter } from './spendQueries';

/** The vehicle, and the last day of the windows in which records count. */
export interface IssueScope {
  vehicleId: string;
  endDate: CalendarDate;
}

export interface RecurringIssues {
  categories: RecurringIssue[];
  /** The items and parts that recur in `repair` records. */
  repairs: RecurringIssue[];
}

export function getIssueFilter(
  scope: IssueScope,
  kind: IssueSubject['kind'],
): Required<SpendFilter> {
  const monthCount = kind === 'category' ? CATEGORY_WINDOW_MONTH_COUNT : REPAIR_WINDOW_MONTH_COUNT;
  return { vehicleId: scope.vehicleId, range: getTrailingRange(scope.endDate, monthCount) };
}

function matchRepairs(scope: IssueScope, kind: 'item' | 'part'): SQL | undefined {
  return and(matchOwnRecords(getIssueFilter(scope, kind)), eq(serviceRecords.category, 'repair'));
}

async function listRecurringCategories(
  executor: Executor,
  scope: IssueScope,
): Promise<RecurringIssue[]> {
  const rows = await listSpendByCategory(executor, getIssueFilter(scope, 'category'));
  return rows
    .filter((row) => row.recordCount >= MIN_CATEGORY_RECORD_COUNT)
    .map(({ category, recordCount, spendMinor }) => ({
      subject: { kind: 'category', key: category },
      recordCount,
      spendMinor,
    }));
}

async function listRecurringItems(
  executor: Executor,
  scope: IssueScope,
): Promise<RecurringIssue[]> {
  const rows = await executor
    .select({
      key: healthItems.key,
      name: healthItems.name,
      recordCount: count(),
      spendMinor: sql<number>`sum(${serviceRecords.totalMinor})`,
    })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .crossJoin(recordItems)
    .crossJoin(healthItems)
    .where(
      and(
        matchRepairs(scope, 'item'),
        eq(recordItems.recordId, serviceRecords.id),
        eq(healthItems.vehicleId, vehicles.id),
        eq(healthItems.key, recordItems.itemKey),
        isNull(healthItems.deletedAt),
      ),
    )
    .groupBy(healthItems.key)
    .having(gte(count(), MIN_REPAIR_RECORD_COUNT));
  return rows.map(({ key, name, ...totals }) => ({
    subject: { kind: 'item', key, name },
    ...totals,
  }));
}

async function listRecurringParts(
  executor: Executor,
  scope: IssueScope,
): Promise<RecurringIssue[]> {
  // A record may list the same part on several lines.
  const recordCount = countDistinct(recordParts.recordId);
  const rows = await executor
    .select({
      key: recordParts.normalizedName,
      name: sql<string>`min(${recordParts.name})`,
      recordCount,
      spendMinor: sql<number>`sum(${recordParts.costMinor} * ${recordParts.quantity})`,
    })
    .from(vehicles)
    .crossJoin(serviceRecords)
    .crossJoin(recordParts)
    .where(and(matchRepairs(scope, 'part'), eq(recordParts.recordId, serviceRecords.id)))
    .groupBy(recordParts.normalizedName)
    .having(gte(recordCount, MIN_REPAIR_RECORD_COUNT));
  return rows.map(({ key, name, ...totals }) => ({
    subject: { kind: 'part', key, name },
    ...totals,
  }));
}

export async function readRecurringIssues(
  executor: Executor,
  scope: IssueScope,
): Promise<RecurringIssues> {
  const categories = await listRecurringCategories(executor, scope);
  const items = await listRecurringItems(executor, scope);
  const parts = await listRecurringParts(executor, scope);
  return {
    categories: categories.sort(compareIssues),
    repairs: [...items, ...parts].sort(compareIssues),
  };
}

function matchIssue(executor: Executor, scope: IssueScope, subject: IssueSubject): SQL | undefined {
  if (subject.kind === 'category') {
    const isInCategory = eq(serviceRecords.category, subject.key);
    return and(matchOwnRecords(getIssueFilter(scope, 'category')), isInCategory);
  }
  const [table, keyColumn] =
    subject.kind === 'item'
      ? [recordItems, recordItems.itemKey]
      : [recordParts, recordParts.normalizedName];
  const lookupRows = executor
    .select({ recordId: table.recordId })
    .from(table)
    .where(and(eq(table.recordId, serviceRecords.id), eq(keyColumn, subject.key)));
  return and(matchRepairs(scope, subject.kind), exists(lookupRows));
}

/** Lists the newest of the records that make `subject` a recurring issue. */
export function listIssueRecords(
  executor: Executor,
  scope: IssueScope,
  subject: IssueSubject,
  limit: number,
): Promise<RecordView[]> {
  return listRecordViews(executor, { condition: matchIssue(executor, scope, subject), limit });
}
