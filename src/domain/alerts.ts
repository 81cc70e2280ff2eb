import { sortBy } from 'es-toolkit';

import { addDays } from './calendarDate';
import { type DueItem, listDueItems, type VehicleState } from './dueItems';
import {
  type AttentionStatus,
  evaluateItem,
  isAttentionStatus,
  type ItemHealth,
  listStatusChanges,
} from './itemHealth';
import type { CalendarDate, ItemKey, Timestamp } from './model';
import { isOwned } from './vehicle';

/** iOS keeps 64 pending notifications per app. */
const MAX_UPCOMING_ALERT_COUNT = 60;
const RESOLVED_NOTIFICATION_RETENTION_DAYS = 365;

export interface AlertSubject {
  vehicleId: string;
  itemKey: ItemKey;
}

/** At most one notification exists per identity. */
interface AlertIdentity extends AlertSubject {
  kind: AttentionStatus;
  /** The item's last service record id, or its initial due date before its first service. */
  cycleId: string;
}

export interface Notification extends AlertIdentity {
  id: string;
  createdAt: Timestamp;
  readAt: Timestamp | null;
}

export interface Alert extends DueItem {
  identity: AlertIdentity;
  key: string;
}

/** `item` is evaluated for `date`, on which its status changes. */
export interface UpcomingAlert extends Alert {
  date: CalendarDate;
}

/** `corrected` means that the item is no longer due although its service cycle is unchanged. */
type Resolution = 'serviced' | 'sold' | 'corrected';

export interface NotificationEntry extends DueItem {
  notification: Notification;
  /** Null while the alert still holds. */
  resolution: Resolution | null;
}

export function getAlertKey({ vehicleId, itemKey, kind, cycleId }: AlertIdentity): string {
  return `${vehicleId}/${itemKey}/${kind}/${cycleId}`;
}

function getCycleId({ lastService, initialDueDate }: ItemHealth): string {
  return lastService?.recordId ?? initialDueDate ?? '';
}

function createAlert({ vehicle, item }: DueItem, kind: AttentionStatus): Alert {
  const identity = { vehicleId: vehicle.id, itemKey: item.key, kind, cycleId: getCycleId(item) };
  return { vehicle, item, identity, key: getAlertKey(identity) };
}

/** Lists the due items that have no notification for their status and cycle, worst first. */
export function listNewAlerts(states: VehicleState[], notifications: Notification[]): Alert[] {
  const notifiedKeys = new Set(notifications.map(getAlertKey));
  return listDueItems(states)
    .flatMap(({ vehicle, item }) =>
      isAttentionStatus(item.status) ? [createAlert({ vehicle, item }, item.status)] : [],
    )
    .filter(({ key }) => !notifiedKeys.has(key));
}

/** Lists the nearest status changes that follow from the calendar alone, earliest first. */
export function listUpcomingAlerts(
  states: VehicleState[],
  notifications: Notification[],
): UpcomingAlert[] {
  const notifiedKeys = new Set(notifications.map(getAlertKey));
  const changes = states
    .filter(({ vehicle }) => isOwned(vehicle))
    .flatMap(({ vehicle, health, currentOdometer }) =>
      health.items.flatMap((item) =>
        listStatusChanges(item).map(({ date, status }) => ({
          alert: createAlert({ vehicle, item }, status),
          date,
          currentOdometer,
        })),
      ),
    )
    .filter(({ alert }) => !notifiedKeys.has(alert.key));
  return sortBy(changes, ['date'])
    .slice(0, MAX_UPCOMING_ALERT_COUNT)
    .map(({ alert, date, currentOdometer }) => ({
      ...alert,
      item: evaluateItem(alert.item, currentOdometer, date),
      date,
    }));
}

function findResolution(
  state: VehicleState,
  item: ItemHealth,
  { cycleId, kind }: Notification,
): Resolution | null {
  if (getCycleId(item) !== cycleId) return 'serviced';
  if (item.status !== 'overdue' && item.status !== kind) return 'corrected';
  return isOwned(state.vehicle) ? null : 'sold';
}

/** Keeps the order of `notifications`, and omits those whose item is deleted or not applicable. */
export function listNotificationEntries(
  states: VehicleState[],
  notifications: Notification[],
): NotificationEntry[] {
  const statesByVehicleId = new Map(states.map((state) => [state.vehicle.id, state]));
  return notifications.flatMap((notification) => {
    const state = statesByVehicleId.get(notification.vehicleId);
    const item = state?.health.items.find(({ key }) => key === notification.itemKey);
    if (state === undefined || item === undefined) return [];
    const resolution = findResolution(state, item, notification);
    return [{ notification, vehicle: state.vehicle, item, resolution }];
  });
}

/**
 * An unread notification is withdrawn once resolved, and a read one stays as history for a year.
 * A corrected one goes even if read, because it would block the real alert of its cycle.
 */
export function listRetainedNotifications(
  states: VehicleState[],
  notifications: Notification[],
  currentDate: CalendarDate,
): Notification[] {
  const retentionStart = addDays(currentDate, -RESOLVED_NOTIFICATION_RETENTION_DAYS);
  return listNotificationEntries(states, notifications)
    .filter(
      ({ notification: { readAt }, resolution }) =>
        resolution === null ||
        (resolution !== 'corrected' && readAt !== null && readAt >= retentionStart),
    )
    .map(({ notification }) => notification);
}
