import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/services/tasks/progress';

export interface Task {
  /** Does nothing while a run is in progress. */
  start(run: (options: Required<TaskOptions>) => Promise<void>): void;
  cancel(): void;
  /** From 0 to 1 while a run is in progress, otherwise null. */
  progress: number | null;
  /** Why the last run failed. Null after a success or a cancellation. */
  error: unknown;
}

/** Whole steps limit the number of renders. */
const PROGRESS_STEP_COUNT = 100;

/** The state of long work that reports progress and can be canceled. Unmounting cancels it. */
export function useTask(): Task {
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function start(run: Parameters<Task['start']>[0]): void {
    if (abortController.current) return;
    abortController.current = new AbortController();
    const { signal } = abortController.current;

    function onProgress(fraction: number): void {
      if (signal.aborted) return;
      setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
    }

    setError(null);
    setProgress(0);
    run({ signal, onProgress })
      .catch((runError: unknown) => setError(signal.aborted ? null : runError))
      .finally(() => {
        abortController.current = null;
        setProgress(null);
      });
  }

  return { start, cancel: () => abortController.current?.abort(), progress, error };
}
