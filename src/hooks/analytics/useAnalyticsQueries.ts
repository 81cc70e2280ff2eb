import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { readAnalytics, type Analytics } from '@/db/analytics/analytics';
import { listComparedVehicles, type ComparedVehicle } from '@/db/analytics/comparison';
import { listIssueRecords, type IssueScope } from '@/db/analytics/recurringIssues';
import { readStatistics, type Statistics } from '@/db/analytics/statistics';
import type { RecordView } from '@/db/records/recordQueries';
import type { DistanceUnit } from '@/domain/model';
import { resolvePeriod, type Period } from '@/domain/period';
import type { IssueSubject } from '@/domain/recurringIssues';

import { useDatabaseQuery } from '../useDatabaseQuery';

const MAX_ISSUE_RECORD_COUNT = 5;

/** An undefined `vehicleId` selects every vehicle. */
export function useStatistics(
  vehicleId: string | undefined,
  period: Period,
  unit: DistanceUnit,
): UseQueryResult<Statistics> {
  const currentDate = useCurrentDate();
  const request = { vehicleId, range: resolvePeriod(period, currentDate), unit, currentDate };
  return useDatabaseQuery({
    key: ['statistics', request],
    read: (executor) => readStatistics(executor, request),
    keepsPreviousResult: true,
  });
}

export function useAnalytics(vehicleId: string): UseQueryResult<Analytics | null> {
  const currentDate = useCurrentDate();
  return useDatabaseQuery({
    key: ['analytics', vehicleId, currentDate],
    read: (executor) => readAnalytics(executor, vehicleId, currentDate),
    keepsPreviousResult: true,
  });
}

export function useIssueRecords(
  scope: IssueScope,
  subject: IssueSubject,
): UseQueryResult<RecordView[]> {
  return useDatabaseQuery({
    key: ['issueRecords', scope, subject],
    read: (executor) => listIssueRecords(executor, scope, subject, MAX_ISSUE_RECORD_COUNT),
  });
}

export function useComparedVehicles(
  period: Period,
  unit: DistanceUnit,
): UseQueryResult<ComparedVehicle[]> {
  const currentDate = useCurrentDate();
  const request = { range: resolvePeriod(period, currentDate), unit, currentDate };
  return useDatabaseQuery({
    key: ['comparedVehicles', request],
    read: (executor) => listComparedVehicles(executor, request),
    keepsPreviousResult: true,
  });
}
