import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

export interface ListenAddress {
  host: string;
  port: number;
}

export interface HttpServer extends AsyncDisposable {
  url: string;
}

/** By default, listens on a free port of the loopback interface. */
export async function startHttpServer(
  app: Pick<Hono, 'fetch'>,
  address: ListenAddress = { host: '127.0.0.1', port: 0 },
): Promise<HttpServer> {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(address), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async [Symbol.asyncDispose]() {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
}
