import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/services/clock/clock';

export interface FakeClock extends Clock {
  /** Stops the clock at `now`. Null returns it to the system time. */
  setNow(now: Date | null): void;
}

export function createFakeClock(initialNow: Date | null = null): FakeClock {
  const store = createStore(() => ({ now: initialNow }));
  return {
    getNow: () => store.getState().now ?? new Date(),
    subscribe: (listener) => store.subscribe(() => listener()),
    setNow: (now) => store.setState({ now }),
  };
}
