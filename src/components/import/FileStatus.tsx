import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState, useAnnouncement } from '@/components/ui';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';

import { ImportStep } from './ImportStep';

interface FileStatusProps {
  /** Null while the file is still being read. */
  error: unknown;
  onBack: () => void;
  onPickFile: () => void;
}

export function FileStatus({ error, onBack, onPickFile }: FileStatusProps): ReactElement {
  const { t } = useTranslation();
  const { describeReadError } = useImportPhrases();
  const message = error === null ? undefined : describeReadError(error);
  useAnnouncement(message);
  return (
    <ImportStep title={t('import.title')} onBack={onBack}>
      {message === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="document-text-outline"
          tone="subtle"
          title={t('import.refusal.title')}
          message={message}
          action={{ label: t('import.chooseAnotherFile'), onPress: onPickFile }}
        />
      )}
    </ImportStep>
  );
}
