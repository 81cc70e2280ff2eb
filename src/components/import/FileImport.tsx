import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useImportSource } from '@/hooks/import/useImportQueries';
import type { ImportOutcome } from '@/hooks/import/useImportWrite';
import type { PickedFile } from '@/services/import/filePicker';
import { ImportError } from '@/services/import/importError';
import type { ImportChoices } from '@/services/import/plan/planTypes';

import { ColumnMappingStep } from './ColumnMappingStep';
import { FileStatus } from './FileStatus';
import { PreviewStep } from './PreviewStep';
import { ZipEntryStep } from './ZipEntryStep';

export interface FileImportProps {
  /** Another file needs another `key`. */
  file: PickedFile;
  onImported: (outcome: ImportOutcome) => void;
  onPickFile: () => void;
  onCancel: () => void;
}

/** The steps from a picked file to its import: the table of a zip file, columns, preview. */
export function FileImport({
  file,
  onImported,
  onPickFile,
  onCancel,
}: FileImportProps): ReactElement {
  const [entryName, setEntryName] = useState<string>();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [isMappingConfirmed, setIsMappingConfirmed] = useState(false);
  const { data: source, error } = useImportSource(file, {
    entryName,
    separator: choices.separator,
  });

  function changeChoices(changes: ImportChoices): void {
    // Another separator gives other columns, to which no earlier choice applies.
    if (changes.separator) setIsMappingConfirmed(false);
    setChoices((current) => (changes.separator ? changes : { ...current, ...changes }));
  }

  if (error instanceof ImportError && error.refusal.code === 'severalTables') {
    return (
      <ZipEntryStep
        entryNames={error.refusal.entryNames}
        onSelect={setEntryName}
        onBack={onCancel}
      />
    );
  }
  if (source === undefined)
    return <FileStatus error={error} onBack={onCancel} onPickFile={onPickFile} />;

  const hasMapping = source.format === 'spreadsheet';
  if (hasMapping && !isMappingConfirmed) {
    return (
      <ColumnMappingStep
        source={source}
        initialMapping={choices.mapping}
        onConfirm={(mapping) => {
          // The answers were about other columns.
          if (!isEqual(mapping, choices.mapping))
            setChoices({ mapping, separator: choices.separator });
          setIsMappingConfirmed(true);
        }}
        onBack={onCancel}
      />
    );
  }
  return (
    <PreviewStep
      source={source}
      choices={choices}
      onChange={changeChoices}
      onImported={onImported}
      onPickFile={onPickFile}
      onBack={hasMapping ? () => setIsMappingConfirmed(false) : onCancel}
    />
  );
}
