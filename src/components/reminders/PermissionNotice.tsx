import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';

/** Renders nothing unless reminders are on and the system does not allow notifications. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { missingPermission, requestPermission, openSystemSettings } = useNotificationPermission();
  if (missingPermission === null) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t(`reminders.permission.${missingPermission}Title`)}
      message={t(`reminders.permission.${missingPermission}Message`)}
      action={
        missingPermission === 'denied'
          ? { label: t('common.openSettings'), onPress: openSystemSettings }
          : { label: t('reminders.permission.allow'), onPress: requestPermission }
      }
    />
  );
}
