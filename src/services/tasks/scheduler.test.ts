import { afterEach, expect, it, vi } from 'vitest';

import { createScheduler } from './scheduler';

afterEach(() => vi.useRealTimers());

it('lets a timer run between the slices of long work', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  let visitedCount = 0;
  let visitedCountAtTimer = 0;
  setTimeout(() => (visitedCountAtTimer = visitedCount), 0);

  await createScheduler().forEach(Array(300).fill(null), () => {
    visitedCount += 1;
    vi.advanceTimersByTime(1);
  });

  expect([visitedCountAtTimer, visitedCount]).toEqual([100, 300]);
});
