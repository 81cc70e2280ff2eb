import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { notificationTargetSchema, type Notifier, type SystemNotification } from './notifier';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives while the app is in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function submitNotification(
  { id, title, body, target }: SystemNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

export const deviceNotifier: Notifier = {
  async getPermission() {
    // Android 13 reports the status `denied` before the first request, with `canAskAgain` true.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain && !granted ? 'requestable' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSystemSettings: () => Linking.openSettings(),

  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  present: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),

  schedule: (notification, time) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    }),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  cancelScheduled: Notifications.cancelScheduledNotificationAsync,

  async listPresentedIds() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(({ request }) => request.identifier);
  },

  dismissPresented: Notifications.dismissNotificationAsync,

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const target = notificationTargetSchema.safeParse(notification.request.content.data);
      if (target.success) listener(target.data);
    }

    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
