import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, ProgressBar, Text, useAnnouncement } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import type { ExportTask } from '@/hooks/export/useExportTask';
import { useFormatter } from '@/hooks/useFormatter';
import { ExportLimitError } from '@/services/export/exportTask';
import { spacing } from '@/theme';

interface ExportControlsProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  task: ExportTask;
  /** Shown when the task fails with an `ExportLimitError`. */
  limitMessage?: string;
}

/** The button that starts an export, replaced by its progress and preceded by its problems. */
export function ExportControls({
  task,
  limitMessage,
  ...buttonProps
}: ExportControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, getCountValues } = useFormatter();
  const missingCount = getCountValues(task.missingPhotoCount);
  const missingTitle =
    task.missingPhotoCount > 0 ? t('export.task.missingPhotos', missingCount) : undefined;
  useAnnouncement(missingTitle);

  if (task.progress !== null) {
    return (
      <View style={styles.progress}>
        <View style={styles.bar}>
          <Text variant="secondary" tone="subtle">
            {t('export.task.running')} · {formatPercent(task.progress)}
          </Text>
          <ProgressBar value={task.progress} label={t('export.task.running')} />
        </View>
        <Button size="small" variant="outline" label={t('common.cancel')} onPress={task.cancel} />
      </View>
    );
  }
  if (missingTitle !== undefined) {
    return (
      <>
        <Notice
          tone="warning"
          title={missingTitle}
          message={t('export.task.missingPhotosMessage')}
          action={{
            label: t('export.task.shareIncomplete', missingCount),
            onPress: task.shareIncomplete,
          }}
        />
        <Button {...buttonProps} label={t('common.retry')} onPress={task.start} />
      </>
    );
  }
  const isOverLimit = task.error instanceof ExportLimitError;
  return (
    <>
      {task.error !== null && (
        <Notice tone="danger" message={(isOverLimit && limitMessage) || t('export.task.failed')} />
      )}
      <Button {...buttonProps} icon="share-outline" onPress={task.start} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 48 },
  bar: { flex: 1, gap: spacing.sm },
});
