import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, type IconName, IconTile, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface ExportCardProps {
  icon: IconName;
  title: string;
  /** What the file will hold. Undefined while that is being counted. */
  content: string | undefined;
  message: string;
  children: ReactNode;
}

export function ExportCard({
  icon,
  title,
  content = '…',
  message,
  children,
}: ExportCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.labels}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {title}
          </Text>
          <Text variant="secondary" tone="subtle">
            {content}
          </Text>
        </View>
      </View>
      <Text variant="secondary">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
