import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { NotificationPermission } from '@/services/reminders/notifier';

import { useSetting } from '../useSetting';

interface NotificationPermissionControls {
  /** Null unless reminders are on and the permission is known to be missing. */
  missingPermission: Exclude<NotificationPermission, 'granted'> | null;
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { services, reminders, settings } = useRuntime();
  const permission = useStore(reminders.status, (status) => status.permission);
  const [areRemindersEnabled] = useSetting('areRemindersEnabled');
  return {
    missingPermission: areRemindersEnabled && permission !== 'granted' ? permission : null,
    async requestPermission() {
      settings.setState({ isPermissionPromptAnswered: true });
      await services.notifier.requestPermission();
      reminders.requestCheck();
    },
    openSystemSettings: services.notifier.openSystemSettings,
  };
}
