import type { ImportBatch } from '@/db/import/importBatches';
import type { Vehicle } from '@/domain/model';
import { playSuccessHaptic } from '@/hooks/playSuccessHaptic';
import type { TaskOptions } from '@/services/tasks/progress';

import { type Task, useTask } from '../useTask';

export interface ImportOutcome {
  batch: ImportBatch;
  /** The vehicles that the import created or added to. */
  vehicles: Pick<Vehicle, 'id' | 'name'>[];
  /** Whether a vehicle was created from a file that does not name its powertrain. */
  hasGuessedDetails: boolean;
}

/** `cancel` rolls the running import back. */
interface ImportWrite extends Omit<Task, 'start'> {
  start(write: (options: TaskOptions) => Promise<ImportOutcome>): void;
}

export function useImportWrite(onImported: (outcome: ImportOutcome) => void): ImportWrite {
  const task = useTask();
  return {
    ...task,
    start: (write) =>
      task.start(async (options) => {
        onImported(await write(options));
        playSuccessHaptic();
      }),
  };
}
