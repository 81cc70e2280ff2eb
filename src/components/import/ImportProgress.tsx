import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ProgressBar, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';

import { ImportStep } from './ImportStep';

interface ImportProgressProps {
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function ImportProgress({ progress, onCancel }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <ImportStep title={t('import.title')} onBack={onCancel}>
      <EmptyState
        icon="download-outline"
        title={t('import.progress.title')}
        message={t('import.progress.message')}
      >
        <ProgressBar value={progress} label={t('import.progress.title')} />
        <Text variant="label" tone="subtle" align="center">
          {formatPercent(progress)}
        </Text>
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </EmptyState>
    </ImportStep>
  );
}
