import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { UploadFailure } from '@/db/photos/photoQueries';
import { useRetryAction, useUploadSummary } from '@/hooks/photos/usePhotos';
import { useFormatter } from '@/hooks/useFormatter';

interface UploadFailureNoticeProps {
  failure: UploadFailure;
  count: number;
  /** Limits the retry to one record. */
  recordId?: string;
}

export function UploadFailureNotice(props: UploadFailureNoticeProps): ReactElement {
  const { failure, count, recordId } = props;
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const retryAction = useRetryAction(recordId);
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('photos.upload.failed', getCountValues(count))}
      message={t(`photos.failure.${failure}`)}
      action={retryAction}
    />
  );
}

/** For Garage: the failed uploads of all records that a retry alone can fix. */
export function InterruptedUploadsNotice(): ReactElement | null {
  const count = useUploadSummary()?.interruptedCount ?? 0;
  return count > 0 ? <UploadFailureNotice failure="connection" count={count} /> : null;
}

/** Warns, before a sign-out, of photos that exist only on this phone. */
export function UnsentPhotosNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const summary = useUploadSummary();
  const count = summary ? summary.pendingCount + summary.failedCount : 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="image-outline"
      message={t('photos.upload.signOutWarning', getCountValues(count))}
    />
  );
}
