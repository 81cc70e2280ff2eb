import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message?: string;
  isCompact?: boolean;
  onRetry: () => void;
}

export function ErrorState({ message, isCompact, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
