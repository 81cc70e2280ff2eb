import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { AlertSubject, Notification } from '@/domain/alerts';

import type { Executor, Transaction } from '../database';
import { notifications } from '../schema';

/** Lists the newest first. The notifications of one check keep their order, worst first. */
export function listNotifications(executor: Executor): Promise<Notification[]> {
  return executor
    .select()
    .from(notifications)
    .orderBy(desc(notifications.createdAt), sql`rowid`);
}

export function countUnreadNotifications(executor: Executor): Promise<number> {
  return executor.$count(notifications, isNull(notifications.readAt));
}

/** Marks the notifications about `subject` as read, or all of them without one. */
export async function markNotificationsRead(
  transaction: Transaction,
  subject?: AlertSubject,
): Promise<void> {
  await transaction
    .update(notifications)
    .set({ readAt: transaction.startedAt })
    .where(
      and(
        isNull(notifications.readAt),
        subject && eq(notifications.vehicleId, subject.vehicleId),
        subject && eq(notifications.itemKey, subject.itemKey),
      ),
    );
  transaction.markChanged('notifications');
}
