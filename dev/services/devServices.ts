import axios, { type AxiosAdapter, AxiosError } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/appServices';
import type { Clock } from '@/services/clock/clock';
import { createDeviceServices } from '@/services/deviceServices';
import type { Network } from '@/services/network/network';

import type { DevState } from '../controls/devState';
import { createFakeBilling } from '../fakes/fakeBilling';

type DevStore = StoreApi<DevState>;

function combineCleanups(...cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach((cleanup) => cleanup());
}

function createSettableClock(clock: Clock, devState: DevStore): Clock {
  return {
    getNow: () => new Date(devState.getState().now ?? clock.getNow()),
    subscribe: (listener) =>
      combineCleanups(
        clock.subscribe(listener),
        devState.subscribe(() => listener()),
      ),
  };
}

function createSettableNetwork(network: Network, devState: DevStore): Network {
  return {
    isOnline: async () => devState.getState().isOnline && network.isOnline(),
    subscribe: (listener) =>
      combineCleanups(
        network.subscribe((isOnline) => listener(isOnline && devState.getState().isOnline)),
        devState.subscribe((state, previousState) => {
          if (state.isOnline !== previousState.isOnline) listener(state.isOnline);
        }),
      ),
  };
}

function createSettableAdapter(devState: DevStore): AxiosAdapter {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  return (request) =>
    devState.getState().isOnline
      ? sendRequest(request)
      : Promise.reject(new AxiosError('isOnline is false.', AxiosError.ERR_NETWORK, request));
}

/** The real device services with the fake billing. `devState` overrides the clock and network. */
export function createDevServices(apiUrl: string, devState: DevStore): AppServices {
  const services = createDeviceServices(apiUrl, () => billing);
  const clock = createSettableClock(services.clock, devState);
  const billing = createFakeBilling(devState.getState().billing, clock.getNow);
  devState.subscribe((state, previousState) => {
    if (state.billing !== previousState.billing) billing.setState(state.billing);
  });

  return {
    ...services,
    apiConfig: { ...services.apiConfig, adapter: createSettableAdapter(devState) },
    clock,
    isSyncSupported: devState.getState().isSyncSupported,
    network: createSettableNetwork(services.network, devState),
  };
}
