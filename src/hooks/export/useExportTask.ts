import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { SharedFile } from '@/services/sharing/fileSharing';
import type { TaskOptions } from '@/services/tasks/progress';

import { type Task, useTask } from '../useTask';

export interface ExportResult {
  file: SharedFile;
  missingPhotoCount: number;
}

export interface ExportTask extends Omit<Task, 'start'> {
  start(): void;
  /** Above 0 when the finished file lacks photos. It is then shared only by `shareIncomplete`. */
  missingPhotoCount: number;
  shareIncomplete(): void;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', reject));
}

/** Creates a file and opens the share sheet. `inputs` are the choices that the file depends on. */
export function useExportTask(
  inputs: unknown,
  createFile: (options: TaskOptions) => Promise<ExportResult>,
): ExportTask {
  const task = useTask();
  const sharing = useMutation({ mutationFn: (file: SharedFile) => file.share() });
  const inputKey = JSON.stringify(inputs);
  const [incomplete, setIncomplete] = useState<(ExportResult & { inputKey: string }) | null>(null);
  const heldResult = incomplete?.inputKey === inputKey ? incomplete : null;

  return {
    ...task,
    error: task.error ?? sharing.error,
    missingPhotoCount: heldResult?.missingPhotoCount ?? 0,
    start() {
      if (sharing.isPending) return;
      sharing.reset();
      setIncomplete(null);
      task.start(async (options) => {
        // A download or the printer cannot be interrupted, so canceling does not wait for them.
        const result = await Promise.race([createFile(options), rejectOnAbort(options.signal)]);
        if (result.missingPhotoCount > 0) setIncomplete({ ...result, inputKey });
        else sharing.mutate(result.file);
      });
    },
    shareIncomplete() {
      setIncomplete(null);
      if (heldResult) sharing.mutate(heldResult.file);
    },
  };
}
