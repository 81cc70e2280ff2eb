import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Action } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { listRecordPhotos, type Photo } from '@/db/photos/photoQueries';
import {
  readUploadSummary,
  retryFailedUploads,
  type UploadSummary,
} from '@/db/photos/uploadStates';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';
import { areUploadsPaused } from '@/services/photos/accountPhotos';

import { useDatabaseMutation } from '../useDatabaseMutation';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useRecordPhotos(recordId: string): UseQueryResult<Photo[]> {
  return useDatabaseQuery({
    key: ['recordPhotos', recordId],
    topics: ['ledger', 'photoFiles'],
    read: (executor) => listRecordPhotos(executor, [recordId]),
  });
}

/** Undefined until it is known. */
export function useUploadSummary(): UploadSummary | undefined {
  return useDatabaseQuery({
    key: ['uploadSummary'],
    topics: ['ledger', 'photoFiles'],
    read: readUploadSummary,
  }).data;
}

export function useAreUploadsPaused(): boolean {
  const { sync, services } = useAccount();
  return useStore(sync.status, ({ isPaused }) =>
    areUploadsPaused(isPaused, services.isSyncSupported),
  );
}

/** Retries the failed uploads of `recordId`, or all of them. */
export function useRetryAction(recordId?: string): Action {
  const { t } = useTranslation();
  const showSaveFailure = useSaveFailureToast();
  const { mutate } = useDatabaseMutation((transaction) =>
    retryFailedUploads(transaction, recordId),
  );
  return {
    label: t('photos.upload.retry'),
    onPress: () =>
      mutate(undefined, {
        onError: showSaveFailure,
      }),
  };
}
