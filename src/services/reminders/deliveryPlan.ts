import { setHours } from 'date-fns/setHours';

import type { ReminderCheckResult } from '@/db/reminders/reminderCheck';
import type { Alert } from '@/domain/alerts';
import { toLocalDate } from '@/domain/calendarDate';
import {
  describeDuePoint,
  describeOdometerPrompt,
  formatAlertTitle,
  type Localization,
} from '@/i18n/reminderPhrases';

import type { SystemNotification } from './notifier';

const DELIVERY_HOUR = 9;
/** A check with more new alerts than this presents one summary instead. */
const MAX_INDIVIDUAL_ALERT_COUNT = 3;
const SUMMARY_ID = 'summary';
const ODOMETER_PROMPT_ID = 'odometer-prompt';

export interface ScheduledNotification {
  notification: SystemNotification;
  time: Date;
}

/** What the operating system must present and hold after a check. */
export interface DeliveryPlan {
  immediate: SystemNotification[];
  scheduled: ScheduledNotification[];
  /** Every other scheduled notification is canceled. */
  retainedScheduledIds: ReadonlySet<string>;
  /** Every other presented notification is dismissed. */
  retainedPresentedIds: ReadonlySet<string>;
}

export const EMPTY_DELIVERY_PLAN: DeliveryPlan = {
  immediate: [],
  scheduled: [],
  retainedScheduledIds: new Set(),
  retainedPresentedIds: new Set(),
};

export function createDeliveryPlan(
  result: ReminderCheckResult,
  localization: Localization,
): DeliveryPlan {
  const { upcomingAlerts, scheduledKeys, unreadKeys, staleItems } = result;
  return {
    immediate: listImmediateNotifications(result, localization),
    scheduled: upcomingAlerts.map((alert) => ({
      notification: buildAlertNotification(alert, localization),
      time: setHours(toLocalDate(alert.date), DELIVERY_HOUR),
    })),
    retainedScheduledIds: scheduledKeys,
    retainedPresentedIds: new Set([
      ...unreadKeys,
      ...(unreadKeys.size > 0 ? [SUMMARY_ID] : []),
      ...(staleItems.length > 0 ? [ODOMETER_PROMPT_ID] : []),
    ]),
  };
}

function listImmediateNotifications(
  { immediateAlerts, staleItems, isOdometerPromptNew }: ReminderCheckResult,
  localization: Localization,
): SystemNotification[] {
  // The summary opens the Notifications screen, which shows the odometer prompt as well.
  if (immediateAlerts.length > MAX_INDIVIDUAL_ALERT_COUNT) {
    return [buildSummaryNotification(immediateAlerts, localization)];
  }
  const notifications = immediateAlerts.map((alert) => buildAlertNotification(alert, localization));
  const prompt = isOdometerPromptNew ? describeOdometerPrompt(localization.t, staleItems) : null;
  if (prompt === null) return notifications;
  const { title, message, path } = prompt;
  return [...notifications, { id: ODOMETER_PROMPT_ID, title, body: message, target: { path } }];
}

function buildAlertNotification(alert: Alert, localization: Localization): SystemNotification {
  const { vehicleId, itemKey, kind } = alert.identity;
  return {
    id: alert.key,
    title: formatAlertTitle(localization.t, alert.item, kind),
    body: `${alert.vehicle.name} · ${describeDuePoint(localization, alert)}`,
    target: { path: `/vehicles/${vehicleId}/items/${itemKey}`, subject: { vehicleId, itemKey } },
  };
}

function buildSummaryNotification(alerts: Alert[], { t }: Localization): SystemNotification {
  const examples = alerts
    .slice(0, MAX_INDIVIDUAL_ALERT_COUNT)
    .map(
      ({ vehicle, item, identity }) =>
        `${vehicle.name}: ${formatAlertTitle(t, item, identity.kind)}`,
    );
  const remainder = t('reminders.summary.remainder', { count: alerts.length - examples.length });
  return {
    id: SUMMARY_ID,
    title: t('reminders.summary.title', { count: alerts.length }),
    body: [...examples, remainder].join('\n'),
    target: { path: '/notifications' },
  };
}
