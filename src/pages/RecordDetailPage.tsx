import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { RecordCosts, RecordItems, RecordNotes } from '@/components/record/RecordSections';
import { RecordSummaryCard } from '@/components/record/RecordSummaryCard';
import {
  closeScreen,
  ConfirmSheet,
  IconButton,
  Notice,
  QueryBoundary,
  Screen,
  useToast,
} from '@/components/ui';
import { useDeleteRecord, useRecord } from '@/hooks/records/useRecords';

import { NotFoundPage } from './NotFoundPage';

export function RecordDetailPage(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const query = useRecord(recordId);
  const deletion = useDeleteRecord(recordId);
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRecord(): void {
    deletion.mutate(undefined, {
      onSuccess() {
        setIsConfirming(false);
        showToast({ message: t('record.detail.deleted') });
        closeScreen();
      },
    });
  }

  // After its own deletion the screen is already closing, and must not flash "Nothing here".
  if (query.data === null && deletion.isIdle) return <NotFoundPage />;

  const actions = query.data && (
    <>
      <IconButton
        icon="trash-outline"
        size={22}
        label={t('record.detail.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <IconButton
        icon="create-outline"
        tone="primary"
        label={t('record.detail.edit')}
        onPress={() => router.push(`/records/${recordId}/edit`)}
      />
    </>
  );

  return (
    <Screen title={t('record.detail.title')} subtitle={query.data?.vehicleName} actions={actions}>
      <QueryBoundary query={query}>
        {(view) =>
          view && (
            <>
              <RecordSummaryCard view={view} />
              {view.record.isPaidByPreviousOwner && (
                <Notice icon="time-outline" message={t('record.detail.previousOwnerNotice')} />
              )}
              <RecordCosts view={view} />
              <RecordPhotos recordId={recordId} />
              <RecordItems view={view} />
              <RecordNotes view={view} />
            </>
          )
        }
      </QueryBoundary>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('record.detail.deleteTitle')}
        message={t('record.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.isError ? t('common.saveFailed') : undefined}
        onConfirm={deleteRecord}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
