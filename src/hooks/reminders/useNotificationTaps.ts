import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

import { useMarkNotificationsRead } from './useNotifications';

/** Opens the target of a tapped system notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { services, reminders } = useRuntime();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(
    () =>
      services.notifier.subscribeToTaps(({ path, subject }) => {
        router.navigate(path);
        if (subject === undefined) return;
        // An alert that arrived while the app was closed has no row until a check has run.
        void reminders
          .runCheck()
          .catch(noop)
          .then(() => markRead(subject));
      }),
    [services, reminders, markRead],
  );
}
