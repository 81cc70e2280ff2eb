import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Timestamp } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';

import { useServices } from '../useServices';
import { useSyncStatus, useUnsyncedCounts } from './useSyncStatus';

const MINUTES_PER_HOUR = 60;

export interface BackupSummary {
  state: 'complete' | 'incomplete' | 'paused' | 'failed';
  title: string;
  subtitle?: string;
}

export function useBackupSummary(): BackupSummary {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const { isPaused, isRestored, isRunning, failure, lastSyncedAt } = useSyncStatus();
  const { waitingCount = 0, rejectedCount = 0 } = useUnsyncedCounts() ?? {};
  const lastBackup = useLastBackupText(lastSyncedAt);

  const formatCount = (key: 'waiting' | 'rejected', count: number) =>
    count > 0 ? t(`sync.backup.${key}`, getCountValues(count)) : null;
  const unsynced = formatCount('waiting', waitingCount) ?? formatCount('rejected', rejectedCount);

  if (isPaused) {
    return { state: 'paused', title: t('sync.backup.paused'), subtitle: unsynced ?? lastBackup };
  }
  if (failure) {
    return {
      state: 'failed',
      title: unsynced ?? lastBackup,
      subtitle: t(`sync.failure.${failure}`),
    };
  }
  if (!isRestored) return { state: 'incomplete', title: t('sync.backup.restoring') };
  if (unsynced) {
    const subtitle = isRunning ? t('sync.backup.running') : lastBackup;
    return { state: 'incomplete', title: unsynced, subtitle };
  }
  return { state: 'complete', title: lastBackup };
}

function useLastBackupText(lastSyncedAt: Timestamp | null): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { clock } = useServices();
  const minuteCount = useSyncExternalStore(clock.subscribe, () =>
    lastSyncedAt === null ? 0 : differenceInMinutes(clock.getNow(), lastSyncedAt),
  );

  if (lastSyncedAt === null) return t('sync.backup.never');
  if (minuteCount < 1) return t('sync.backup.justNow');
  return minuteCount < MINUTES_PER_HOUR
    ? t('sync.backup.minutesAgo', { count: minuteCount })
    : t('sync.backup.at', { time: formatDateTime(lastSyncedAt) });
}
