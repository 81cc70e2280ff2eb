import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { type ImportBatch, listImportBatches } from '@/db/import/importBatches';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatter } from '@/hooks/useFormatter';

import { UndoImportSheet } from './UndoImportSheet';

export function RecentImports(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { formatMainContent } = useImportPhrases();
  const { data: batches = [] } = useDatabaseQuery({
    key: ['importBatches'],
    read: listImportBatches,
  });
  const [batchToUndo, setBatchToUndo] = useState<ImportBatch | null>(null);

  return (
    <>
      {batches.length > 0 && (
        <Section title={t('import.undo.recent')}>
          <ListGroup>
            {batches.map((batch) => (
              <ListRow
                key={batch.id}
                title={batch.fileName}
                titleLineCount={1}
                subtitle={formatMainContent(batch)}
                action={
                  <Button
                    size="small"
                    variant="outline"
                    label={t('common.undo')}
                    aria-label={t('import.undo.actionFor', { fileName: batch.fileName })}
                    onPress={() => setBatchToUndo(batch)}
                  />
                }
              >
                <Text variant="caption" tone="subtle">
                  {formatDateTime(batch.importedAt)}
                </Text>
              </ListRow>
            ))}
          </ListGroup>
        </Section>
      )}
      <UndoImportSheet batch={batchToUndo} onClose={() => setBatchToUndo(null)} />
    </>
  );
}
