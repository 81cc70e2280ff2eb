import { isEqual } from 'es-toolkit';

import type { DeliveryPlan, ScheduledNotification } from './deliveryPlan';
import type { Notifier } from './notifier';

/**
 * Returns a function that applies a plan to `notifier`. Its first call schedules everything again,
 * because Android drops the alarms of a force-stopped app but still lists them as scheduled.
 */
export function createDispatcher(notifier: Notifier): (plan: DeliveryPlan) => Promise<void> {
  const submittedById = new Map<string, ScheduledNotification>();

  return async ({ immediate, scheduled, retainedScheduledIds, retainedPresentedIds }) => {
    for (const id of await notifier.listScheduledIds()) {
      if (retainedScheduledIds.has(id)) continue;
      submittedById.delete(id);
      await notifier.cancelScheduled(id);
    }
    for (const id of await notifier.listPresentedIds()) {
      if (!retainedPresentedIds.has(id)) await notifier.dismissPresented(id);
    }
    for (const notification of immediate) {
      await notifier.present(notification);
    }
    for (const entry of scheduled) {
      const { notification, time } = entry;
      if (isEqual(submittedById.get(notification.id), entry)) continue;
      await notifier.schedule(notification, time);
      submittedById.set(notification.id, entry);
    }
  };
}
