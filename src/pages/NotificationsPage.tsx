import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationList } from '@/components/reminders/NotificationList';
import { QueryBoundary, Screen } from '@/components/ui';
import { useNotificationFeed } from '@/hooks/reminders/useNotifications';

export function NotificationsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationFeed();
  return (
    <Screen title={t('reminders.list.title')} isScrollable={false}>
      <QueryBoundary query={query}>{(feed) => <NotificationList {...feed} />}</QueryBoundary>
    </Screen>
  );
}
