import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  /** Smaller, for a section of a screen. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, isCompact ? styles.compact : styles.full]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 88} />
      <View style={styles.labels}>
        <Text
          role="heading"
          aria-level={2}
          variant={isCompact ? 'bodyStrong' : 'title'}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text variant={isCompact ? 'secondary' : 'body'} tone="subtle" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action || secondaryAction || children ? (
        <View style={styles.actions}>
          {action && <Button {...action} variant={isCompact ? 'secondary' : 'primary'} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
          {children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  full: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.xxxl },
  compact: { gap: spacing.md },
  labels: { gap: spacing.sm, width: '100%', maxWidth: 360 },
  actions: { gap: spacing.sm, width: '100%', maxWidth: 360 },
});
