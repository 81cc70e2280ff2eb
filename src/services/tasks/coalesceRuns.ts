import { Mutex } from 'async-mutex';

/** Wraps `run` so that it never overlaps itself. The calls made during a run share the next one. */
export function coalesceRuns(run: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return run();
    });
    return queuedRun;
  };
}
