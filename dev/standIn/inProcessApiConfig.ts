import type { ApiConfig } from '@/services/api/apiClient';
import type { Network } from '@/services/network/network';

import type { StandIn } from './standIn';

/** Sends axios requests to `standIn` without a socket. They fail while `network` is offline. */
export function createInProcessApiConfig(standIn: StandIn, network: Network): ApiConfig {
  return {
    baseURL: 'http://localhost',
    adapter: 'fetch',
    env: {
      async fetch(input, init) {
        if (!(await network.isOnline())) throw new TypeError('Failed to fetch');
        const request = new Request(input, init);
        const response = await standIn.fetch(request);
        if (request.signal.aborted) throw request.signal.reason;
        return response;
      },
    },
  };
}
