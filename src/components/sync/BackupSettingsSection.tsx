import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadSummaryRow } from '@/components/photos/UploadSummaryRow';
import { type IconName, ListGroup, ListRow, Section, SwitchRow } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useUploadSummary } from '@/hooks/photos/usePhotos';
import { type BackupSummary, useBackupSummary } from '@/hooks/sync/useBackupSummary';
import { useReviewEntryCount } from '@/hooks/sync/useReview';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';
import type { Tone } from '@/theme';

const APPEARANCE_BY_STATE: Record<BackupSummary['state'], { icon: IconName; iconTone: Tone }> = {
  complete: { icon: 'cloud-done-outline', iconTone: 'success' },
  incomplete: { icon: 'cloud-upload-outline', iconTone: 'primary' },
  paused: { icon: 'pause-outline', iconTone: 'subtle' },
  failed: { icon: 'cloud-offline-outline', iconTone: 'warning' },
};

export function BackupSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const showSaveFailure = useSaveFailureToast();
  const { sync, services } = useAccount();
  const { state, ...texts } = useBackupSummary();
  const count = useReviewEntryCount();
  const uploads = useUploadSummary();
  const isPaused = state === 'paused';

  function setEnabled(isEnabled: boolean): void {
    sync.setPaused(!isEnabled).catch(showSaveFailure);
  }

  return (
    <Section
      title={t('sync.backup.title')}
      action={
        isPaused ? undefined : { label: t('sync.backup.backUpNow'), onPress: sync.requestSync }
      }
    >
      <ListGroup>
        <ListRow {...APPEARANCE_BY_STATE[state]} {...texts} />
        {uploads && uploads.pendingCount + uploads.failedCount > 0 && (
          <UploadSummaryRow summary={uploads} />
        )}
        <SwitchRow
          icon="sync-outline"
          title={t('sync.backup.switch')}
          subtitle={t(
            services.isSyncSupported ? 'sync.backup.switchHint' : 'sync.backup.unsupportedHint',
          )}
          value={!isPaused}
          disabled={!services.isSyncSupported}
          onValueChange={setEnabled}
        />
        {count > 0 && (
          <ListRow
            icon="layers-outline"
            title={t('sync.review.title')}
            subtitle={t('sync.review.needed', getCountValues(count))}
            subtitleTone="warning"
            hasChevron
            onPress={() => router.push('/review')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
