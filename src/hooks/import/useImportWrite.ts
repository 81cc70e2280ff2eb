import { useRef, useState } from 'react';

import type { ImportBatch } from '@/db/import/importBatches';
import type { ImportPlan } from '@/services/import/plan/planTypes';
import { writeImport } from '@/services/import/writeImport';

import { useFormSave } from '../form/useFormSave';

export interface ImportOutcome {
  batch: ImportBatch;
  plan: ImportPlan;
}

interface ImportWrite {
  start: (plan: ImportPlan) => void;
  /** Rolls the running import back. */
  cancel: () => void;
  /** From 0 to 1 while the import is running, otherwise null. */
  progress: number | null;
  hasFailed: boolean;
}

const PROGRESS_STEP_COUNT = 100;

export function useImportWrite(onImported: (outcome: ImportOutcome) => void): ImportWrite {
  const [progress, setProgress] = useState(0);
  const [isCanceled, setIsCanceled] = useState(false);
  const abortController = useRef<AbortController>(null);
  const writtenBatch = useRef<ImportBatch>(null);

  const { save, isSaving, error } = useFormSave<ImportPlan>({
    async write(transaction, plan) {
      writtenBatch.current = await writeImport(transaction, plan, {
        signal: abortController.current?.signal,
        // Whole steps limit the number of renders.
        onProgress: (fraction) =>
          setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
      });
    },
    onSaved(plan) {
      if (writtenBatch.current) onImported({ batch: writtenBatch.current, plan });
    },
  });

  return {
    start(plan) {
      abortController.current = new AbortController();
      setProgress(0);
      setIsCanceled(false);
      void save(plan);
    },
    cancel() {
      abortController.current?.abort();
      setIsCanceled(true);
    },
    progress: isSaving ? progress : null,
    hasFailed: error !== null && !isCanceled,
  };
}
