import type { Lifecycle } from '@/services/lifecycle/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  enterForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<() => void>();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground: () => listeners.forEach((listener) => listener()),
  };
}
