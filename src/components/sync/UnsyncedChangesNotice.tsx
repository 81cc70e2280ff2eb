import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useUnsyncedCounts } from '@/hooks/sync/useSyncStatus';
import { useFormatter } from '@/hooks/useFormatter';

/** Warns, before a sign-out, of changes that exist only on this phone. */
export function UnsyncedChangesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const counts = useUnsyncedCounts();
  const count = counts ? counts.waitingCount + counts.rejectedCount : 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={t('sync.signOutWarning', getCountValues(count))}
    />
  );
}
