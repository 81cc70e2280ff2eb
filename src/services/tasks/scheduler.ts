import { delay } from 'es-toolkit';

const TIME_SLICE_MS = 25;
const ITEMS_PER_CLOCK_READ = 100;

/** Splits long work into time slices, because Hermes has no worker threads to move it to. */
export interface Scheduler {
  /** Yields to the event loop if the time slice is used up. Rejects once the work is aborted. */
  yieldIfDue(): Promise<void>;
  forEach<Item>(items: readonly Item[], visitItem: (item: Item) => void): Promise<void>;
}

export function createScheduler(signal?: AbortSignal): Scheduler {
  let sliceStartTime = performance.now();

  async function yieldIfDue(): Promise<void> {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await delay(0);
      sliceStartTime = performance.now();
    }
    if (signal?.aborted) throw new Error('The work was aborted through its signal.');
  }

  return {
    yieldIfDue,
    async forEach(items, visitItem) {
      for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_CLOCK_READ) {
        items.slice(startIndex, startIndex + ITEMS_PER_CLOCK_READ).forEach(visitItem);
        await yieldIfDue();
      }
    },
  };
}
