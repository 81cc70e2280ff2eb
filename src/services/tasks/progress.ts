import { createScheduler } from './scheduler';

/** The controls of a long export or import. */
export interface TaskOptions {
  /** Receives the finished share of the work, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects, which rolls an import back. */
  signal?: AbortSignal;
}

/** Returns a function that adds finished work to the progress and then yields if that is due. */
export function createWorkReporter(
  { onProgress, signal }: TaskOptions,
  getTotalWork: () => number,
): (work: number) => Promise<void> {
  const scheduler = createScheduler(signal);
  let finishedWork = 0;
  return (work) => {
    finishedWork += work;
    onProgress?.(finishedWork / getTotalWork());
    return scheduler.yieldIfDue();
  };
}
