import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { SyncedRow } from '@/db/syncedRows';
import { useFormatter } from '@/hooks/useFormatter';
import { radius, spacing } from '@/theme';

interface VersionPanelProps {
  title: string;
  row: SyncedRow;
  fields: { label: string; text: string }[];
  /** The button that chooses this version. */
  children: ReactNode;
}

export function VersionPanel({ title, row, fields, children }: VersionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  return (
    <View
      style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.outline }]}
    >
      <View>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="subtle">
          {formatDateTime(row.updatedAt)}
        </Text>
      </View>
      <View style={styles.fields}>
        {row.deletedAt === null ? (
          fields.map(({ label, text }) => (
            <View key={label} accessible>
              <Text variant="caption" tone="subtle">
                {label}
              </Text>
              <Text variant="secondary" weight="medium">
                {text}
              </Text>
            </View>
          ))
        ) : (
          <Badge icon="trash-outline" label={t('sync.conflict.deleted')} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  fields: { flexGrow: 1, gap: spacing.sm },
});
