import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveFailureNotice } from '@/components/form/SaveFailureNotice';
import { Button } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useArchivePlan } from '@/hooks/import/useImportQueries';
import { useImportWrite } from '@/hooks/import/useImportWrite';
import { importArchive } from '@/services/export/archive/importArchive';
import { ImportError } from '@/services/import/importError';

import { ArchivePreview } from './ArchivePreview';
import type { FileImportProps } from './FileImport';
import { FileStatus } from './FileStatus';
import { ImportProgress } from './ImportProgress';
import { ImportStep } from './ImportStep';

export function ArchiveImport({
  file,
  onImported,
  onPickFile,
  onCancel,
}: FileImportProps): ReactElement {
  const { t } = useTranslation();
  const { database, photos } = useAccount();
  const write = useImportWrite(onImported);
  const { data: plan, error: planError, isFetching } = useArchivePlan(file);
  // A damaged photo is found only while it is being copied.
  const error = write.error instanceof ImportError ? write.error : planError;

  if (write.progress !== null) {
    return <ImportProgress progress={write.progress} onCancel={write.cancel} />;
  }
  if (plan === undefined || error) {
    return <FileStatus error={error} onBack={onCancel} onPickFile={onPickFile} />;
  }

  const startImport = (): void =>
    write.start(async (options) => ({
      batch: await importArchive(database, plan, { ...options, photos }),
      vehicles: plan.vehicles,
      hasGuessedDetails: false,
    }));
  const hasAdditions = sum(Object.values(plan.addedCounts)) > 0;
  const footer = hasAdditions ? (
    <>
      {write.error !== null && <SaveFailureNotice />}
      <Button
        label={t('export.archiveImport.action')}
        isLoading={isFetching}
        onPress={startImport}
      />
    </>
  ) : (
    <Button variant="secondary" label={t('import.chooseAnotherFile')} onPress={onPickFile} />
  );

  return (
    <ImportStep title={t('import.preview.title')} onBack={onCancel} footer={footer}>
      <ArchivePreview plan={plan} hasAdditions={hasAdditions} />
    </ImportStep>
  );
}
