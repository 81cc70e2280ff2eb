import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { Button } from '@/components/ui';
import { type Conflict, keepCurrentVersion, restoreReplacedVersion } from '@/db/review/conflicts';

import { ReviewCard, type ReviewEntryProps } from './ReviewCard';
import { VersionPanel } from './VersionPanel';

export function ConflictCard({
  conflict,
  phrases,
  onDecide,
}: ReviewEntryProps & { conflict: Conflict }): ReactElement {
  const { t } = useTranslation();
  const { current, replaced } = conflict;
  const name = phrases.describeRow(current).title;
  const differences = phrases.listDifferences(current, replaced);
  const isOneDeleted = (current.row.deletedAt === null) !== (replaced.row.deletedAt === null);
  const editKind = differences.length > 0 ? 'bothEdited' : 'identical';

  return (
    <ReviewCard
      subject={current}
      phrases={phrases}
      explanation={t(`sync.conflict.${isOneDeleted ? 'editedAndDeleted' : editKind}`)}
    >
      <FieldRow>
        <VersionPanel
          title={t('sync.conflict.current')}
          row={current.row}
          fields={differences.map(({ label, currentText }) => ({ label, text: currentText }))}
        >
          <Button
            size="small"
            variant="tinted"
            label={t('sync.conflict.keepCurrent')}
            aria-label={t('sync.conflict.keepCurrentLabel', { name })}
            onPress={() =>
              onDecide({
                write: (transaction) => keepCurrentVersion(transaction, conflict),
                successMessage: t('sync.conflict.kept'),
              })
            }
          />
        </VersionPanel>
        <VersionPanel
          title={t('sync.conflict.replaced')}
          row={replaced.row}
          fields={differences.map(({ label, replacedText }) => ({ label, text: replacedText }))}
        >
          <Button
            size="small"
            variant="outline"
            label={t('sync.conflict.useReplaced')}
            aria-label={t('sync.conflict.useReplacedLabel', { name })}
            onPress={() =>
              onDecide({
                write: (transaction) => restoreReplacedVersion(transaction, conflict),
                successMessage: t('sync.conflict.restored'),
                confirmation:
                  replaced.row.deletedAt === null
                    ? undefined
                    : {
                        title: t('sync.conflict.deleteTitle', { name }),
                        message: t('sync.conflict.deleteMessage'),
                        confirmLabel: t('common.delete'),
                      },
              })
            }
          />
        </VersionPanel>
      </FieldRow>
    </ReviewCard>
  );
}
