import { createStore } from 'zustand/vanilla';

import type { Network } from '@/services/network/network';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const store = createStore(() => true);
  return {
    isOnline: async () => store.getState(),
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => store.setState(isOnline),
  };
}
