import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { listVehicles } from '@/db/vehicles/vehicleQueries';
import type { Account } from '@/services/account/account';
import { startRuntime } from '@/services/runtime';

import { type DjangoServer, startDjangoServer } from '../django/djangoServer';
import testLogins from '../testLogins.json';
import { seedVehicle } from '../testing/builders';
import { getOpenAccount } from '../testing/testRuntime';
import { createTestServices } from '../testing/testServices';
import { signInByPassword } from '../tools/apiServer';
import { type RunningCommand, startCommand } from '../tools/commands';

const IDLE_DURATION_MS = 61_000;
const WAIT_OPTIONS = { timeout: 45_000, interval: 100 };

/** The app's own services, signed in through one of the two server processes. */
interface Phone {
  account: Account;
  sockets: WebSocket[];
  messageCount: number;
}

let redisPort: number;
let redis: RunningCommand;
const servers: DjangoServer[] = [];
let writer: Phone;
let listener: Phone;

function startRedis(): RunningCommand {
  const options = ['--port', String(redisPort), '--bind', '127.0.0.1', '--save', ''];
  return startCommand({ file: 'redis-server', arguments: options }, 'ignore');
}

async function startPhone(databaseUrl?: string): Promise<Phone> {
  const server = await startDjangoServer({
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    LOG_LEVEL: 'CRITICAL',
    ...(databaseUrl && { DATABASE_URL: databaseUrl }),
  });
  servers.push(server);
  const observations: Omit<Phone, 'account'> = { sockets: [], messageCount: 0 };
  class ObservedWebSocket extends WebSocket {
    constructor(url: string) {
      super(url);
      observations.sockets.push(this);
      this.on('message', () => (observations.messageCount += 1));
    }
  }
  const runtime = await startRuntime(
    createTestServices({
      apiConfig: { baseURL: server.url },
      isSyncSupported: true,
      webSocketClass: ObservedWebSocket,
    }),
  );
  await runtime.session.signIn(await signInByPassword(server, testLogins.free));
  await vi.waitUntil(() => observations.messageCount > 0, WAIT_OPTIONS);
  return Object.assign(observations, { account: getOpenAccount(runtime) });
}

async function listVehicleNames({ account }: Phone): Promise<string[]> {
  return (await account.database.read(listVehicles)).map((vehicle) => vehicle.name);
}

async function expectVehicleToArrive(name: string): Promise<void> {
  await seedVehicle(writer.account.database, { name });
  await expect.poll(() => listVehicleNames(listener), WAIT_OPTIONS).toContain(name);
}

beforeAll(async () => {
  redisPort = await getPort({ host: '127.0.0.1' });
  redis = startRedis();
  writer = await startPhone();
  listener = await startPhone(servers[0]?.databaseUrl);
});

afterAll(async () => {
  await Promise.all([writer.account.close(), listener.account.close()]);
  for (const server of servers) await server[Symbol.asyncDispose]();
  await redis[Symbol.asyncDispose]();
});

test('a change through one process reaches a phone on the other', async () => {
  await expectVehicleToArrive('First');
});

test('the same socket is notified after a minute idle', { timeout: 120_000 }, async () => {
  await sleep(IDLE_DURATION_MS);

  await expectVehicleToArrive('After idle');

  expect(listener.sockets).toHaveLength(1);
});

test(
  'sync works while Redis is stopped, and notifies once it is back',
  { timeout: 120_000 },
  async () => {
    await redis[Symbol.asyncDispose]();
    try {
      await seedVehicle(writer.account.database, { name: 'Without Redis' });
      await writer.account.sync.runSync();
      await listener.account.sync.runSync();
      expect(await listVehicleNames(listener)).toContain('Without Redis');
    } finally {
      redis = startRedis();
    }

    await expectVehicleToArrive('Redis is back');
  },
);
