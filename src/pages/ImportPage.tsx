import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { FileImport } from '@/components/import/FileImport';
import { ImportResult } from '@/components/import/ImportResult';
import { ImportStart } from '@/components/import/ImportStart';
import type { ImportOutcome } from '@/hooks/import/useImportWrite';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/import/filePicker';

type ImportStage =
  | { name: 'start' }
  | { name: 'file'; file: PickedFile; key: string }
  | { name: 'result'; outcome: ImportOutcome };

const START: ImportStage = { name: 'start' };

export function ImportPage(): ReactElement {
  const { filePicker, createUuid } = useServices();
  const [stage, setStage] = useState<ImportStage>(START);
  const picking = useMutation({
    mutationFn: () => filePicker.pickFile(),
    onSuccess: (file) => file && setStage({ name: 'file', file, key: createUuid() }),
    onError: () => setStage(START),
  });
  const pickFile = (): void => picking.mutate();

  switch (stage.name) {
    case 'start':
      return <ImportStart hasPickerFailed={picking.isError} onPickFile={pickFile} />;
    case 'file':
      return (
        <FileImport
          key={stage.key}
          file={stage.file}
          onImported={(outcome) => setStage({ name: 'result', outcome })}
          onPickFile={pickFile}
          onCancel={() => setStage(START)}
        />
      );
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
