import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { expect, it, vi } from 'vitest';

import { deviceNetwork } from './deviceNetwork';

vi.mock('expo-network', () => ({ addNetworkStateListener: vi.fn() }));

function createState(type: string): NetworkState {
  return { type, isConnected: type !== 'NONE' } as NetworkState;
}

/** Returns the values that a subscriber receives for a sequence of network types. */
function collectReports(types: string[]): boolean[] {
  const reports: boolean[] = [];
  deviceNetwork.subscribe((isOnline) => reports.push(isOnline));
  const emitState = vi.mocked(addNetworkStateListener).mock.lastCall?.[0];
  types.forEach((type) => emitState?.(createState(type)));
  return reports;
}

it('reports a repeated state once', () => {
  expect(collectReports(['WIFI', 'WIFI', 'NONE', 'NONE', 'WIFI'])).toEqual([true, false, true]);
});

it('reports a switch to another network', () => {
  expect(collectReports(['WIFI', 'CELLULAR'])).toEqual([true, true]);
});
