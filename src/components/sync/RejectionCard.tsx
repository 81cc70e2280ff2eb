import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import {
  discardRejectedChange,
  type RejectedChange,
  retryRejectedChange,
} from '@/db/review/rejections';
import type { TypedRow } from '@/db/sync/rowTypes';

import { ReviewActions, ReviewCard, type ReviewEntryProps } from './ReviewCard';

export function RejectionCard({
  change,
  phrases,
  onDecide,
}: ReviewEntryProps & { change: RejectedChange }): ReactElement {
  const { t } = useTranslation();
  const fieldLabels = phrases.listFieldLabels(change.invalidFields);
  const editRoute = change.code === 'invalid_row' ? findEditRoute(change.local) : null;
  const name = phrases.describeRow(change.local).title;

  return (
    <ReviewCard
      subject={change.local}
      phrases={phrases}
      explanation={
        fieldLabels.length > 0
          ? t('sync.rejection.invalidFields', { fields: fieldLabels.join(', ') })
          : t(`sync.rejection.${change.code}`)
      }
    >
      <ReviewActions>
        {editRoute && (
          <Button
            size="small"
            variant="tinted"
            label={t('common.edit')}
            onPress={() => router.push(editRoute)}
          />
        )}
        <Button
          size="small"
          variant="outline"
          label={t('common.retry')}
          onPress={() =>
            onDecide({ write: (transaction) => retryRejectedChange(transaction, change) })
          }
        />
        <Button
          size="small"
          variant="dangerText"
          label={t('sync.rejection.discard')}
          onPress={() =>
            onDecide({
              write: (transaction) => discardRejectedChange(transaction, change),
              confirmation: {
                title: t('sync.rejection.discardTitle'),
                message: t('sync.rejection.discardMessage', { name }),
                confirmLabel: t('sync.rejection.discard'),
              },
            })
          }
        />
      </ReviewActions>
    </ReviewCard>
  );
}

function findEditRoute({ type, row }: TypedRow): Href | null {
  if (row.deletedAt !== null) return null;
  switch (type) {
    case 'vehicle':
      return `/vehicles/${row.id}/edit`;
    case 'serviceRecord':
      return `/records/${row.id}/edit`;
    case 'healthItem':
      return `/vehicles/${row.vehicleId}/items/${row.key}`;
    case 'odometerReading':
      return `/vehicles/${row.vehicleId}/odometer`;
    case 'photo':
      return `/records/${row.recordId}/edit`;
    case 'preferences':
      return '/settings';
    case 'conflict':
      return null;
  }
}
