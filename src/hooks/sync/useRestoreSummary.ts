import { useTranslation } from 'react-i18next';

import type { Action, IconName } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';

import { useFormatter } from '../useFormatter';
import { useSyncStatus } from './useSyncStatus';

export interface RestoreSummary {
  icon: IconName;
  title: string;
  message: string;
  /** Null while the restore is interrupted. */
  progress: number | null;
  retryAction?: Action;
}

export function useRestoreSummary(): RestoreSummary {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { sync } = useAccount();
  const { failure, pullProgress } = useSyncStatus();

  if (failure) {
    return {
      icon: 'cloud-offline-outline',
      title: t('sync.restore.interrupted'),
      message: t(`sync.failure.${failure}`),
      progress: null,
      retryAction: { label: t('common.retry'), onPress: sync.requestSync },
    };
  }
  return {
    icon: 'cloud-download-outline',
    title: t(pullProgress === null ? 'sync.restore.checking' : 'sync.restore.running'),
    message:
      pullProgress === null
        ? t('sync.restore.checkingHint')
        : t('sync.restore.runningHint', { percent: formatPercent(pullProgress) }),
    progress: pullProgress ?? 0,
  };
}
