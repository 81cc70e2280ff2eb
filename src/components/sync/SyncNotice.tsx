import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InterruptedUploadsNotice } from '@/components/photos/UploadNotices';
import { Notice, ProgressBar } from '@/components/ui';
import { useRestoreSummary } from '@/hooks/sync/useRestoreSummary';
import { useReviewEntryCount } from '@/hooks/sync/useReview';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useFormatter } from '@/hooks/useFormatter';
import { isRestorePending } from '@/services/sync/syncStatus';
import { spacing } from '@/theme';

/** Shows the most urgent thing that Garage has to say about backup, if there is one. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const status = useSyncStatus();
  const count = useReviewEntryCount();

  if (isRestorePending(status)) return <RestoreNotice />;
  if (status.failure === 'updateRequired' || status.failure === 'storage') {
    return (
      <Notice
        tone="warning"
        title={t('sync.backup.stopped')}
        message={t(`sync.failure.${status.failure}`)}
      />
    );
  }
  if (count === 0) return <InterruptedUploadsNotice />;
  return (
    <Notice
      icon="layers-outline"
      title={t('sync.review.needed', getCountValues(count))}
      message={t('sync.review.neededHint')}
      action={{ label: t('sync.review.open'), onPress: () => router.push('/review') }}
    />
  );
}

function RestoreNotice(): ReactElement {
  const { progress, retryAction, ...summary } = useRestoreSummary();
  return (
    <Notice {...summary} action={retryAction}>
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar value={progress} label={summary.title} />
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
