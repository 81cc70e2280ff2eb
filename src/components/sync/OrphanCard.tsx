import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { type OrphanGroup, restoreParent } from '@/db/review/orphans';
import { deleteWithChildren } from '@/db/review/versionWrites';
import { useFormatter } from '@/hooks/useFormatter';

import { ReviewActions, ReviewCard, type ReviewEntryProps } from './ReviewCard';

export function OrphanCard({
  group,
  phrases,
  onDecide,
}: ReviewEntryProps & { group: OrphanGroup }): ReactElement {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const { parent, orphanCount: count } = group;
  const parentType = parent.type === 'vehicle' ? 'vehicle' : 'serviceRecord';

  return (
    <ReviewCard
      subject={parent}
      phrases={phrases}
      explanation={t(`sync.orphan.${parentType}`, getCountValues(count))}
    >
      <ReviewActions>
        <Button
          size="small"
          variant="tinted"
          label={t('sync.orphan.restore')}
          onPress={() =>
            onDecide({
              write: (transaction) => restoreParent(transaction, group),
              successMessage: t('sync.orphan.restored'),
            })
          }
        />
        <Button
          size="small"
          variant="dangerText"
          label={t('sync.orphan.delete')}
          onPress={() =>
            onDecide({
              write: (transaction) => deleteWithChildren(transaction, parent),
              confirmation: {
                title: t('sync.orphan.deleteTitle', { name: phrases.describeRow(parent).title }),
                message: t('sync.orphan.deleteMessage'),
                confirmLabel: t('common.delete'),
              },
            })
          }
        />
      </ReviewActions>
    </ReviewCard>
  );
}
