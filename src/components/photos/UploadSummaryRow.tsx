import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { UploadSummary } from '@/db/photos/uploadStates';
import { useFormatter } from '@/hooks/useFormatter';

/** For Settings. With failed uploads, it opens a record that has one. */
export function UploadSummaryRow({ summary }: { summary: UploadSummary }): ReactElement {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const { pendingCount, failedCount, failedRecordId } = summary;
  const formatCount = (key: 'pending' | 'failed', count: number): string =>
    t(`photos.upload.${key}`, getCountValues(count));

  if (failedRecordId === null) {
    return <ListRow icon="images-outline" title={formatCount('pending', pendingCount)} />;
  }
  return (
    <ListRow
      hasChevron
      icon="images-outline"
      iconTone="warning"
      title={formatCount('failed', failedCount)}
      subtitle={pendingCount > 0 ? formatCount('pending', pendingCount) : undefined}
      onPress={() => router.push(`/records/${failedRecordId}`)}
    />
  );
}
