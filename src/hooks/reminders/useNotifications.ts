import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { listVehicleHealthSummaries, type VehicleHealthSummary } from '@/db/health/healthQueries';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from '@/db/reminders/notificationQueries';
import {
  type AlertSubject,
  listNotificationEntries,
  type NotificationEntry,
} from '@/domain/alerts';

import { useDatabaseQuery } from '../useDatabaseQuery';

export interface NotificationFeed {
  entries: NotificationEntry[];
  summaries: VehicleHealthSummary[];
}

export function useNotificationFeed(): UseQueryResult<NotificationFeed> {
  const currentDate = useCurrentDate();
  return useDatabaseQuery({
    key: ['notificationFeed', currentDate],
    async read(executor) {
      const summaries = await listVehicleHealthSummaries(executor, currentDate);
      const notifications = await listNotifications(executor);
      return { summaries, entries: listNotificationEntries(summaries, notifications) };
    },
    topics: ['ledger', 'notifications'],
    keepsPreviousResult: true,
  });
}

export function useUnreadNotificationCount(): number {
  const query = useDatabaseQuery({
    key: ['unreadNotificationCount'],
    read: countUnreadNotifications,
    topics: ['notifications'],
  });
  return query.data ?? 0;
}

/** Marks the notifications about a subject as read, or all of them without one. */
export function useMarkNotificationsRead(): UseMutationResult<
  void,
  Error,
  AlertSubject | undefined
> {
  const { database } = useAccount();
  const { reminders } = useRuntime();
  return useMutation({
    mutationFn: (subject) =>
      database.write((transaction) => markNotificationsRead(transaction, subject)),
    // The check removes the read alerts from the system's notification list.
    onSuccess: reminders.requestCheck,
  });
}
