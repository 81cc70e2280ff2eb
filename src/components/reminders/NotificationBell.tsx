import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useUnreadNotificationCount } from '@/hooks/reminders/useNotifications';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('reminders.list.titleWithUnread', { count }) : t('reminders.list.title')}
      hasDot={count > 0}
      onPress={() => router.push('/notifications')}
    />
  );
}
