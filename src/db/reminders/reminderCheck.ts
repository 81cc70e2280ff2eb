import { difference, isEqual, sortBy } from 'es-toolkit';

import {
  type Alert,
  getAlertKey,
  listNewAlerts,
  listRetainedNotifications,
  listUpcomingAlerts,
  type Notification,
  type UpcomingAlert,
} from '@/domain/alerts';
import { type DueItem, listStaleOdometerItems } from '@/domain/dueItems';
import type { CalendarDate } from '@/domain/model';

import { isAnyOf, upsertRows } from '../bulk';
import type { Transaction } from '../database';
import { listVehicleHealthSummaries, type VehicleHealthSummary } from '../health/healthQueries';
import { notifications, odometerPrompt, scheduledAlerts } from '../schema';
import { listNotifications } from './notificationQueries';

type ScheduledAlert = typeof scheduledAlerts.$inferSelect;

export interface ReminderCheckOptions {
  currentDate: CalendarDate;
  /** False records that no alert is scheduled. The in-app list fills either way. */
  canNotify: boolean;
}

export interface ReminderCheckResult {
  summaries: VehicleHealthSummary[];
  /** The new alerts that were not scheduled for `currentDate` or earlier, worst first. */
  immediateAlerts: Alert[];
  upcomingAlerts: UpcomingAlert[];
  /** The keys of `upcomingAlerts`, and of unread alerts whose scheduled time may still be ahead. */
  scheduledKeys: Set<string>;
  unreadKeys: Set<string>;
  staleItems: DueItem[];
  isOdometerPromptNew: boolean;
}

/** Brings the notifications in line with the ledger, with a query count independent of its size. */
export async function runReminderCheck(
  transaction: Transaction,
  { currentDate, canNotify }: ReminderCheckOptions,
): Promise<ReminderCheckResult> {
  const summaries = await listVehicleHealthSummaries(transaction, currentDate);
  const { retained, newAlerts } = await updateNotifications(transaction, summaries, currentDate);
  const unreadKeys = new Set([
    ...retained.filter(({ readAt }) => readAt === null).map(getAlertKey),
    ...newAlerts.map(({ key }) => key),
  ]);

  const previousSchedule = await transaction.select().from(scheduledAlerts);
  const dueSchedule = previousSchedule.filter(
    ({ key, date }) => date <= currentDate && unreadKeys.has(key),
  );
  const dueKeys = new Set(dueSchedule.map(({ key }) => key));
  const upcomingAlerts = listUpcomingAlerts(summaries, retained);
  const schedule = canNotify
    ? [...dueSchedule, ...upcomingAlerts.map(({ key, date }) => ({ key, date }))]
    : [];
  await replaceSchedule(transaction, previousSchedule, schedule);

  const staleItems = listStaleOdometerItems(summaries, currentDate);
  return {
    summaries,
    immediateAlerts: newAlerts.filter(({ key }) => !dueKeys.has(key)),
    upcomingAlerts,
    scheduledKeys: new Set(schedule.map(({ key }) => key)),
    unreadKeys,
    staleItems,
    isOdometerPromptNew: await updateOdometerPrompt(transaction, staleItems.length > 0),
  };
}

async function updateNotifications(
  transaction: Transaction,
  summaries: VehicleHealthSummary[],
  currentDate: CalendarDate,
): Promise<{ retained: Notification[]; newAlerts: Alert[] }> {
  const stored = await listNotifications(transaction);
  const retained = listRetainedNotifications(summaries, stored, currentDate);
  const removedIds = difference(stored, retained).map(({ id }) => id);
  const newAlerts = listNewAlerts(summaries, retained);

  if (removedIds.length + newAlerts.length > 0) {
    await transaction.delete(notifications).where(isAnyOf(notifications.id, removedIds));
    await upsertRows(
      transaction,
      notifications,
      newAlerts.map(({ identity }) => ({
        ...identity,
        id: transaction.createUuid(),
        createdAt: transaction.startedAt,
      })),
    );
    transaction.markChanged('notifications');
  }
  return { retained, newAlerts };
}

async function replaceSchedule(
  transaction: Transaction,
  previousSchedule: ScheduledAlert[],
  schedule: ScheduledAlert[],
): Promise<void> {
  if (isEqual(sortBy(previousSchedule, ['key']), sortBy(schedule, ['key']))) return;
  await transaction.delete(scheduledAlerts);
  await upsertRows(transaction, scheduledAlerts, schedule);
}

/** Returns true if this call created the prompt. */
async function updateOdometerPrompt(transaction: Transaction, isStale: boolean): Promise<boolean> {
  const hasPrompt = (await transaction.$count(odometerPrompt)) > 0;
  if (hasPrompt === isStale) return false;
  if (isStale) {
    await transaction.insert(odometerPrompt).values({ createdAt: transaction.startedAt });
  } else {
    await transaction.delete(odometerPrompt);
  }
  return isStale;
}
