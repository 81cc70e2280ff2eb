import { and, asc, count, eq, isNull, type SQL } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/model';
import type { DateRange } from '@/domain/period';

import type { Executor } from '../database';
import { findVehicleHealthSummary, type VehicleHealthSummary } from '../health/healthQueries';
import { matchDateRange } from '../records/historyFilter';
import { readHistoryTotals } from '../records/historyQueries';
import { listRecordViews, NEWEST_FIRST, type RecordView } from '../records/recordQueries';
import { photos, serviceRecords } from '../schema';
import { NO_LIMIT } from '../syncedRows';

export interface ReportFilter extends DateRange {
  vehicleId: string;
}

export interface ReportTotals {
  recordCount: number;
  receiptCount: number;
  spendMinor: number;
}

export interface ReportRows {
  summary: VehicleHealthSummary;
  /** Newest first. */
  records: RecordView[];
  /** In the order of `records`. */
  photos: { id: string; recordId: string }[];
}

function matchRecords(filter: ReportFilter): SQL | undefined {
  return and(
    eq(serviceRecords.vehicleId, filter.vehicleId),
    isNull(serviceRecords.deletedAt),
    matchDateRange(filter),
  );
}

const IS_LIVE_PHOTO_OF_RECORD = and(
  eq(photos.recordId, serviceRecords.id),
  isNull(photos.deletedAt),
);

export async function readReportTotals(
  executor: Executor,
  filter: ReportFilter,
): Promise<ReportTotals> {
  const { recordCount, spendMinor } = await readHistoryTotals(executor, filter);
  const [receipts] = await executor
    .select({ count: count() })
    .from(serviceRecords)
    .innerJoin(photos, IS_LIVE_PHOTO_OF_RECORD)
    .where(matchRecords(filter));
  return { recordCount, spendMinor, receiptCount: receipts?.count ?? 0 };
}

/** Loads every record of `filter`, so check `readReportTotals` first. Null for a deleted vehicle. */
export async function readReportRows(
  executor: Executor,
  filter: ReportFilter,
  currentDate: CalendarDate,
): Promise<ReportRows | null> {
  const summary = await findVehicleHealthSummary(executor, currentDate, filter.vehicleId);
  if (summary === null) return null;

  const condition = matchRecords(filter);
  const photoRows = await executor
    .select({ id: photos.id, recordId: photos.recordId })
    .from(serviceRecords)
    .innerJoin(photos, IS_LIVE_PHOTO_OF_RECORD)
    .where(condition)
    .orderBy(...NEWEST_FIRST, asc(photos.position), asc(photos.id));
  return {
    summary,
    records: await listRecordViews(executor, { condition, limit: NO_LIMIT }),
    photos: photoRows,
  };
}
