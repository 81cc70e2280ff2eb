import { addHours } from 'date-fns';
import { afterEach, beforeEach, describe, expect, it, type Mock, vi } from 'vitest';

import { FakeWebSocket } from '../../../dev/fakes/fakeWebSocket';
import { createScriptedSyncServices } from '../../../dev/sync/scriptedSync';
import { buildSyncResponse } from '../../../dev/sync/syncResponses';
import { seedVehicle } from '../../../dev/testing/builders';
import { signInTestUser, stopRuntime } from '../../../dev/testing/testRuntime';
import type { TestServices } from '../../../dev/testing/testServices';
import type { Account } from '../account/account';
import { ApiError } from '../api/apiError';
import { type Runtime, startRuntime } from '../runtime';
import type { SendSyncRequest } from './syncProtocol';

const HOUR_MS = 3_600_000;

let respond: Mock<SendSyncRequest>;
let sockets: FakeWebSocket[];
let services: TestServices;
let runtime: Runtime;
let account: Account;

class RecordedWebSocket extends FakeWebSocket {
  constructor(url: string) {
    super(url);
    sockets.push(this);
  }
}

/** Lets `durationMs` pass, and returns the number of requests sent since the previous call. */
async function countRequestsWithin(durationMs: number): Promise<number> {
  await vi.advanceTimersByTimeAsync(durationMs);
  const requestCount = respond.mock.calls.length;
  respond.mockClear();
  return requestCount;
}

function getLastSocket(): FakeWebSocket {
  return sockets.at(-1)!;
}

async function startAccount(overrides: Partial<TestServices> = {}): Promise<void> {
  sockets = [];
  respond = vi.fn(async (request) => buildSyncResponse(request));
  services = createScriptedSyncServices(respond, {
    webSocketClass: RecordedWebSocket,
    ...overrides,
  });
  runtime = await startRuntime(services);
  account = await signInTestUser(runtime);
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));

afterEach(async () => {
  await stopRuntime(runtime);
  vi.useRealTimers();
});

it('restores as soon as the account opens', async () => {
  await startAccount();

  await vi.advanceTimersByTimeAsync(0);

  expect(account.sync.status.getState().isRestored).toBe(true);
});

it('stays paused against a server without sync', async () => {
  await startAccount({ isSyncSupported: false });

  await account.sync.setPaused(false);
  await seedVehicle(account.database);

  expect(await countRequestsWithin(HOUR_MS)).toBe(0);
  expect(sockets).toEqual([]);
});

describe('after the first sync', () => {
  beforeEach(async () => {
    await startAccount();
    await countRequestsWithin(1000);
    getLastSocket().acceptConnection();
  });

  it('sends a burst of saves in one request', async () => {
    await seedVehicle(account.database);
    await seedVehicle(account.database);

    expect(await countRequestsWithin(499)).toBe(0);
    expect(await countRequestsWithin(HOUR_MS)).toBe(1);
  });

  it('syncs on return to the foreground', async () => {
    services.lifecycle.enterForeground();

    expect(await countRequestsWithin(0)).toBe(1);
  });

  it('syncs when the connection returns', async () => {
    services.network.setOnline(false);
    expect(await countRequestsWithin(0)).toBe(0);

    services.network.setOnline(true);
    expect(await countRequestsWithin(0)).toBe(1);
  });

  it('syncs when the server says that changes are available', async () => {
    getLastSocket().deliverMessage('{"type":"changesAvailable"}');

    expect(await countRequestsWithin(0)).toBe(1);
  });

  it('sends the access token as the first message, never in the URL', async () => {
    expect(getLastSocket().url).toMatch(/^ws:\/\/[^?]+\/ws\/sync$/);
    expect(getLastSocket().sentMessages).toEqual([await account.tokens.getAccessToken()]);
  });

  it('reconnects with a new token after the server refused the old one', async () => {
    const [oldToken] = getLastSocket().sentMessages;

    services.clock.setNow(addHours(services.clock.getNow(), 1));
    getLastSocket().closeFromServer(4401);
    await vi.advanceTimersByTimeAsync(3000);
    await vi.waitUntil(() => sockets.length === 2, { timeout: 20_000 });
    getLastSocket().acceptConnection();

    expect(getLastSocket().sentMessages).toEqual([await account.tokens.getAccessToken()]);
    expect(getLastSocket().sentMessages).not.toEqual([oldToken]);
  });

  it('retries a failure until it passes', async () => {
    const error = new ApiError('service_unavailable', 503);
    respond.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

    account.sync.requestSync();

    expect(await countRequestsWithin(999)).toBe(1);
    expect(await countRequestsWithin(HOUR_MS)).toBe(2);
  });

  it('does not retry when the app needs an update', async () => {
    respond.mockRejectedValue(new ApiError('unsupported_protocol_version', 426));

    account.sync.requestSync();

    expect(await countRequestsWithin(HOUR_MS)).toBe(1);
  });

  it('disconnects while paused, and catches up when resumed', async () => {
    await account.sync.setPaused(true);
    await seedVehicle(account.database);
    services.lifecycle.enterForeground();
    expect(await countRequestsWithin(HOUR_MS)).toBe(0);
    expect(sockets.map((socket) => socket.readyState)).toEqual([3]);

    await account.sync.setPaused(false);

    expect(await countRequestsWithin(0)).toBe(1);
  });

  it('stops on sign-out', async () => {
    await seedVehicle(account.database);

    await runtime.session.signOut();
    services.lifecycle.enterForeground();

    expect(await countRequestsWithin(HOUR_MS)).toBe(0);
    expect(sockets.map((socket) => socket.readyState)).toEqual([3]);
  });
});
