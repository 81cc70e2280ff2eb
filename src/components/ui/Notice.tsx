import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radius, spacing } from '@/theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const defaultIcons = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice is announced by screen readers when it appears. */
  tone?: keyof typeof defaultIcons;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon = defaultIcons[tone],
  action,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tint } = getToneColors(colors, tone);
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      style={[
        styles.notice,
        tone === 'primary'
          ? { backgroundColor: colors.surface, borderColor: colors.outline }
          : { backgroundColor: tint, borderColor: tint },
      ]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.content}>
        {title ? (
          <Text variant="secondary" weight="semibold">
            {title}
          </Text>
        ) : null}
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="secondary"
          tone={title ? 'subtle' : 'default'}
        >
          {message}
        </Text>
        {children}
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={18}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, marginBottom: -spacing.xs },
  dismiss: { margin: -spacing.md },
});
