import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { findFirstRecordDate, findRecord, type RecordView } from '@/db/records/recordQueries';
import { deleteRecords } from '@/db/records/recordWrites';
import type { CalendarDate } from '@/domain/model';

import { useDatabaseMutation } from '../useDatabaseMutation';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** The result is null for an unknown or deleted record. */
export function useRecord(recordId: string): UseQueryResult<RecordView | null> {
  return useDatabaseQuery({
    key: ['record', recordId],
    read: (executor) => findRecord(executor, recordId),
  });
}

export function useFirstRecordDate(): UseQueryResult<CalendarDate | null> {
  return useDatabaseQuery({ key: ['firstRecordDate'], read: findFirstRecordDate });
}

export function useDeleteRecord(recordId: string): UseMutationResult<void, Error, void> {
  return useDatabaseMutation((transaction) => deleteRecords(transaction, [recordId]));
}
