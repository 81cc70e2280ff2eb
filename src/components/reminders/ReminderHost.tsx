import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useNotificationTaps } from '@/hooks/reminders/useNotificationTaps';
import { useSetting } from '@/hooks/useSetting';

/**
 * Mounted beside the account's screens. Handles taps on system notifications, and gives the reason
 * for the permission once, when the first item has a status.
 */
export function ReminderHost(): ReactElement {
  const { t } = useTranslation();
  const hasKnownItem = useStore(useRuntime().reminders.status, (status) => status.hasKnownItem);
  const { missingPermission, requestPermission } = useNotificationPermission();
  const [isAnswered, setIsAnswered] = useSetting('isPermissionPromptAnswered');
  useNotificationTaps();

  return (
    <ConfirmSheet
      isVisible={hasKnownItem && missingPermission === 'requestable' && !isAnswered}
      title={t('reminders.permission.title')}
      message={t('reminders.permission.reason')}
      confirmLabel={t('reminders.permission.allow')}
      cancelLabel={t('reminders.permission.notNow')}
      onConfirm={requestPermission}
      onClose={() => setIsAnswered(true)}
    />
  );
}
