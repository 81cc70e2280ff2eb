import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemIcon, STATUS_TONES } from '@/components/health/healthAppearance';
import { ListRow, Text } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { NotificationEntry } from '@/domain/alerts';
import { toCalendarDate } from '@/domain/calendarDate';
import { useFormatter } from '@/hooks/useFormatter';
import { describeDuePoint, formatAlertTitle } from '@/i18n/reminderPhrases';
import { radius, spacing } from '@/theme';

interface NotificationRowProps {
  entry: NotificationEntry;
  onPress: () => void;
}

export function NotificationRow({ entry, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { notification, vehicle, item, resolution } = entry;
  const isResolved = resolution !== null;
  const isUnread = notification.readAt === null;
  const title = formatAlertTitle(t, item, notification.kind);
  const detail = isResolved
    ? t('reminders.list.resolved')
    : describeDuePoint({ t, formatter }, entry);
  const date = formatter.formatShortDate(
    toCalendarDate(new Date(notification.createdAt)),
    currentDate,
  );
  const labelParts = [title, vehicle.name, detail, date];

  return (
    <ListRow
      title={title}
      titleTone={isResolved ? 'subtle' : 'default'}
      subtitle={`${vehicle.name} · ${detail}`}
      icon={isResolved ? 'checkmark' : getItemIcon(item.key)}
      iconTone={isResolved ? 'subtle' : STATUS_TONES[notification.kind]}
      aria-label={(isUnread ? [t('reminders.list.unread'), ...labelParts] : labelParts).join(', ')}
      onPress={onPress}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" tone="subtle" align="right">
            {date}
          </Text>
          {isUnread && <View style={[styles.dot, { backgroundColor: colors.primaryText }]} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    gap: spacing.sm,
    maxWidth: '25%',
    paddingTop: spacing.xs,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
