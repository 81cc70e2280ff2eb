import type { Clock } from '@/services/clock/clock';
import type { ScheduledNotification } from '@/services/reminders/deliveryPlan';
import type {
  NotificationPermission,
  NotificationTarget,
  Notifier,
  SystemNotification,
} from '@/services/reminders/notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The permission that the user picks in the system's dialog. */
  permissionAnswer: NotificationPermission;
  permissionRequestCount: number;
  settingsOpenCount: number;
  listScheduled(): ScheduledNotification[];
  /** Lists every notification shown so far, including the dismissed ones. */
  listDelivered(): SystemNotification[];
  /** Taps the presented notification with `title`. Without a listener, the tap waits for one. */
  tap(title: string): void;
}

/** A scheduled notification is delivered once `clock` has reached its time. */
export function createFakeNotifier(
  clock: Clock,
  permission: NotificationPermission = 'granted',
): FakeNotifier {
  const scheduledById = new Map<string, ScheduledNotification>();
  const presentedById = new Map<string, SystemNotification>();
  const delivered: SystemNotification[] = [];
  let tapListener: ((target: NotificationTarget) => void) | null = null;
  let unhandledTarget: NotificationTarget | null = null;

  function deliverNotification(notification: SystemNotification): void {
    delivered.push(notification);
    presentedById.set(notification.id, notification);
  }

  function deliverDueNotifications(): void {
    for (const [id, { notification, time }] of scheduledById) {
      if (time > clock.getNow()) continue;
      scheduledById.delete(id);
      deliverNotification(notification);
    }
  }

  const notifier: FakeNotifier = {
    permission,
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.permissionRequestCount += 1;
      notifier.permission = notifier.permissionAnswer;
    },
    async openSystemSettings() {
      notifier.settingsOpenCount += 1;
    },
    setChannelName: () => Promise.resolve(),
    present: async (notification) => deliverNotification(notification),
    async schedule(notification, time) {
      scheduledById.set(notification.id, { notification, time });
    },
    listScheduledIds: async () =>
      notifier.listScheduled().map(({ notification }) => notification.id),
    async cancelScheduled(id) {
      scheduledById.delete(id);
    },
    async listPresentedIds() {
      deliverDueNotifications();
      return [...presentedById.keys()];
    },
    async dismissPresented(id) {
      presentedById.delete(id);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledTarget) listener(unhandledTarget);
      unhandledTarget = null;
      return () => (tapListener = null);
    },
    listScheduled() {
      deliverDueNotifications();
      return [...scheduledById.values()];
    },
    listDelivered() {
      deliverDueNotifications();
      return [...delivered];
    },
    tap(title) {
      deliverDueNotifications();
      const notification = [...presentedById.values()].find((entry) => entry.title === title);
      if (!notification) throw new Error(`No presented notification has the title "${title}".`);
      presentedById.delete(notification.id);
      if (tapListener) tapListener(notification.target);
      else unhandledTarget = notification.target;
    },
  };
  return notifier;
}
