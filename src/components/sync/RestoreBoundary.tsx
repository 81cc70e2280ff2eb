import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, LoadingState, ProgressBar } from '@/components/ui';
import { useRestoreSummary } from '@/hooks/sync/useRestoreSummary';
import { useIsRestorePending } from '@/hooks/sync/useSyncStatus';

interface RestoreBoundaryProps {
  /** True while the screen reads its data again, as it does when a restore ends. */
  isReloading: boolean;
  children: ReactNode;
}

/** Holds back an empty state until it is certain that the account's backup has nothing to show. */
export function RestoreBoundary({ isReloading, children }: RestoreBoundaryProps): ReactNode {
  if (useIsRestorePending()) return <RestoreState />;
  return isReloading ? <LoadingState /> : children;
}

function RestoreState(): ReactElement {
  const { t } = useTranslation();
  const { progress, retryAction, ...summary } = useRestoreSummary();
  return (
    <EmptyState {...summary} action={retryAction}>
      {progress !== null && <ProgressBar value={progress} label={summary.title} />}
      <Button
        label={t('sync.restore.addVehicle')}
        variant="text"
        onPress={() => router.push('/vehicles/new')}
      />
    </EmptyState>
  );
}
