import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import { openItemGuide } from '@/components/health/healthNavigation';
import { StaleOdometerPrompt } from '@/components/health/StaleOdometerPrompt';
import {
  EmptyState,
  getRowPosition,
  ListGroup,
  Notice,
  SectionLabel,
  useContentPadding,
} from '@/components/ui';
import { useRuntime } from '@/contexts/RuntimeContext';
import {
  type NotificationFeed,
  useMarkNotificationsRead,
} from '@/hooks/reminders/useNotifications';
import { spacing } from '@/theme';

import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';

export function NotificationList({ entries, summaries }: NotificationFeed): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const { reminders } = useRuntime();
  const hasCheckFailed = useStore(reminders.status, (status) => status.hasCheckFailed);
  const markRead = useMarkNotificationsRead();
  const rows = partition(entries, ({ notification }) => notification.readAt === null).flatMap(
    (section) => section.map((entry, index) => ({ entry, index, sectionSize: section.length })),
  );
  const markAllAction = {
    label: t('reminders.list.markAllRead'),
    onPress: () => markRead.mutate(undefined),
  };

  const notices = (
    <View style={styles.notices}>
      {markRead.isError && <SaveFailureNotice />}
      {hasCheckFailed && (
        <Notice
          tone="danger"
          message={t('reminders.list.checkFailed')}
          action={{ label: t('common.retry'), onPress: reminders.requestCheck }}
        />
      )}
      <PermissionNotice />
      <StaleOdometerPrompt summaries={summaries} />
    </View>
  );

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.empty, padding]}>
        {notices}
        <EmptyState
          icon="notifications-outline"
          title={t('reminders.list.emptyTitle')}
          message={t('reminders.list.emptyMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => entry.notification.id}
      getItemType={({ index }) => (index === 0 ? 'sectionStart' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={notices}
      renderItem={({ item: { entry, index, sectionSize } }) => (
        <>
          {index === 0 &&
            (entry.notification.readAt === null ? (
              <SectionLabel title={t('reminders.list.new')} action={markAllAction} />
            ) : (
              <SectionLabel title={t('reminders.list.earlier')} />
            ))}
          <ListGroup position={getRowPosition(index, sectionSize)}>
            <NotificationRow
              entry={entry}
              onPress={() => {
                markRead.mutate(entry.notification);
                openItemGuide(entry.item);
              }}
            />
          </ListGroup>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
  empty: { flexGrow: 1 },
});
