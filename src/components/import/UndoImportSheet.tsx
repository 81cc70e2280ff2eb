import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast } from '@/components/ui';
import { type ImportBatch, undoImportBatch } from '@/db/import/importBatches';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

interface UndoImportSheetProps {
  /** Null hides the sheet. */
  batch: ImportBatch | null;
  onClose: () => void;
  onUndone?: () => void;
}

export function UndoImportSheet({ batch, onClose, onUndone }: UndoImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatContent } = useImportPhrases();
  const showToast = useToast();
  const undo = useDatabaseMutation(undoImportBatch);

  function closeSheet(): void {
    undo.reset();
    onClose();
  }

  function confirmUndo(): void {
    if (batch === null) return;
    undo.mutate(batch, {
      onSuccess() {
        closeSheet();
        showToast({ message: t('import.undo.done'), tone: 'success' });
        onUndone?.();
      },
    });
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={batch !== null}
      title={t('import.undo.title')}
      message={
        batch
          ? t('import.undo.message', { content: formatContent(batch), fileName: batch.fileName })
          : ''
      }
      confirmLabel={t('import.undo.action')}
      isLoading={undo.isPending}
      error={undo.isError ? t('common.saveFailed') : undefined}
      onConfirm={confirmUndo}
      onClose={undo.isPending ? noop : closeSheet}
    />
  );
}
