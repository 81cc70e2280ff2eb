import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ArchiveImport } from '@/components/import/ArchiveImport';
import { FileImport } from '@/components/import/FileImport';
import { ImportResult } from '@/components/import/ImportResult';
import { ImportStart } from '@/components/import/ImportStart';
import type { ImportOutcome } from '@/hooks/import/useImportWrite';
import { useServices } from '@/hooks/useServices';
import { isArchiveFile } from '@/services/export/archive/openArchive';
import type { PickedFile } from '@/services/import/filePicker';

type ImportStage =
  | { name: 'start' }
  | { name: 'file'; file: PickedFile; isArchive: boolean; key: string }
  | { name: 'result'; outcome: ImportOutcome };

const START: ImportStage = { name: 'start' };

export function ImportPage(): ReactElement {
  const { filePicker, createUuid } = useServices();
  const [stage, setStage] = useState<ImportStage>(START);
  const picking = useMutation({
    async mutationFn() {
      const file = await filePicker.pickFile();
      return file && { file, isArchive: await isArchiveFile(file) };
    },
    onSuccess: (picked) => picked && setStage({ name: 'file', ...picked, key: createUuid() }),
    onError: () => setStage(START),
  });
  const pickFile = (): void => picking.mutate();

  switch (stage.name) {
    case 'start':
      return <ImportStart hasPickerFailed={picking.isError} onPickFile={pickFile} />;
    case 'file': {
      const Steps = stage.isArchive ? ArchiveImport : FileImport;
      return (
        <Steps
          key={stage.key}
          file={stage.file}
          onImported={(outcome) => setStage({ name: 'result', outcome })}
          onPickFile={pickFile}
          onCancel={() => setStage(START)}
        />
      );
    }
    case 'result':
      return (
        <ImportResult
          outcome={stage.outcome}
          onPickFile={pickFile}
          onUndone={() => setStage(START)}
        />
      );
  }
}
