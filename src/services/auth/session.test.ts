import { afterEach, describe, expect, it, vi } from 'vitest';

import { NewerDatabaseError } from '@/db/migrate';
import { listVehicles } from '@/db/vehicles/vehicleQueries';

import { seedVehicle } from '../../../dev/testing/builders';
import {
  getOpenAccount,
  signInTestUser,
  stopRuntime,
  TEST_EMAIL,
} from '../../../dev/testing/testRuntime';
import { createTestServices } from '../../../dev/testing/testServices';
import { startRuntime } from '../runtime';

afterEach(() => vi.useRealTimers());

async function signInWithVehicle() {
  const services = createTestServices();
  const runtime = await startRuntime(services);
  const account = await signInTestUser(runtime);
  await seedVehicle(account.database, { name: 'Daily Civic' });
  return { services, server: services.server, runtime, account };
}

async function listVehicleNames(runtime) {
  const vehicles = await getOpenAccount(runtime).database.read(listVehicles);
  return vehicles.map((vehicle) => vehicle.name);
}

function getStatus(runtime) {
  return runtime.session.store.getState().status;
}

function expireAccessToken({ clock }) {
  clock.setNow(new Date(clock.getNow().getTime() + 86_400_000));
}

describe('a cached session', () => {
  it('opens its data while the phone is offline', async () => {
    const { services, runtime } = await signInWithVehicle();
    await stopRuntime(runtime);
    services.network.setOnline(false);

    expect(await listVehicleNames(await startRuntime(services))).toEqual(['Daily Civic']);
  });

  it('survives a token store that cannot be read', async () => {
    const { services, runtime, account } = await signInWithVehicle();
    services.tokenStore.load = () => Promise.reject(new Error('keychain is locked'));

    await expect(account.api.get('/account')).rejects.toThrow('keychain is locked');

    expect(getStatus(runtime)).toBe('signedIn');
  });

  it('ends when its tokens are gone, as after a restore to a new phone', async () => {
    const { services, runtime, account } = await signInWithVehicle();
    await services.tokenStore.clear();

    await expect(account.api.get('/account')).rejects.toThrow();

    await expect.poll(() => getStatus(runtime)).toBe('signedOut');
  });
});

describe('an expired access token', () => {
  it('is refreshed once for concurrent requests', async () => {
    const { services, server, account } = await signInWithVehicle();
    expireAccessToken(services);

    const responses = await Promise.all([1, 2, 3].map(() => account.api.get('/account')));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(server.requestLog.filter((line) => line === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('keeps the session when the refresh times out after 10 seconds', async () => {
    const { services, server, runtime, account } = await signInWithVehicle();
    expireAccessToken(services);
    server.setState({ pathPrefix: '/auth/refresh', delayMs: 11_000 });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

    const failure = account.api.get('/account').catch((error) => error);
    await vi.waitUntil(() => server.requestLog.includes('POST /auth/refresh'));
    await vi.advanceTimersByTimeAsync(10_000);

    expect(await failure).toMatchObject({ code: 'timeout' });
    expect(getStatus(runtime)).toBe('signedIn');
  });

  it('keeps the session when the refresh fails with a server error', async () => {
    const { services, server, runtime, account } = await signInWithVehicle();
    expireAccessToken(services);
    server.setState({ pathPrefix: '/auth/refresh', errorCode: 'server_error' });

    await expect(account.api.get('/account')).rejects.toMatchObject({ status: 500 });

    expect(getStatus(runtime)).toBe('signedIn');
  });
});

describe('a refused refresh', () => {
  async function refuseRefresh() {
    const context = await signInWithVehicle();
    context.server.setState({ errorCode: 'session_ended' });
    await context.account.api.get('/account').catch(() => undefined);
    await expect.poll(() => getStatus(context.runtime)).toBe('signedOut');
    context.server.setState({ errorCode: null });
    return context;
  }

  it('ends the session and remembers the address', async () => {
    const { runtime } = await refuseRefresh();

    expect(runtime.session.store.getState()).toEqual({
      status: 'signedOut',
      expiredEmail: TEST_EMAIL,
    });
  });

  it('keeps the data for the next sign-in', async () => {
    const { runtime } = await refuseRefresh();

    await signInTestUser(runtime);

    expect(await listVehicleNames(runtime)).toEqual(['Daily Civic']);
  });

  it('does not prevent erasing the account afterwards', async () => {
    const { services, runtime, account } = await refuseRefresh();

    await runtime.session.signOutAndErase(account);

    expect(services.sqliteFiles.connections.size).toBe(0);
  });
});

describe('signing out', () => {
  it('revokes the session on the server', async () => {
    const { server, runtime } = await signInWithVehicle();

    await runtime.session.signOut();

    const serverAccount = server.accounts.findAccount(TEST_EMAIL);
    await expect.poll(() => server.accounts.listSessions(serverAccount)).toEqual([]);
  });

  it('works offline and outlasts a restart', async () => {
    const { services, runtime } = await signInWithVehicle();
    services.network.setOnline(false);

    await runtime.session.signOut();

    expect(getStatus(await startRuntime(services))).toBe('signedOut');
    expect(await services.tokenStore.load()).toBeNull();
  });

  it('works on a full disk', async () => {
    const { services, runtime } = await signInWithVehicle();
    services.keyValueStore.setItem = () => Promise.reject(new Error('database or disk is full'));

    await runtime.session.signOut();

    expect(getStatus(runtime)).toBe('signedOut');
    expect(await services.tokenStore.load()).toBeNull();
  });

  it('shows a second account none of the data', async () => {
    const { runtime } = await signInWithVehicle();
    await runtime.session.signOut();

    await signInTestUser(runtime, 'second@example.com');

    expect(await listVehicleNames(runtime)).toEqual([]);
  });

  it("stops the first account's client, and leaves the second account signed in", async () => {
    const { runtime, account } = await signInWithVehicle();
    await runtime.session.signOut();
    await signInTestUser(runtime, 'second@example.com');

    await expect(account.api.get('/account')).rejects.toMatchObject({ code: 'cancelled' });

    expect((await getOpenAccount(runtime).api.get('/account')).data.email).toBe(
      'second@example.com',
    );
  });
});

describe('a sign-in to a database from a newer version', () => {
  async function failSignIn() {
    const { services, runtime, account } = await signInWithVehicle();
    await account.database.write((transaction) => transaction.run('pragma user_version = 999'));
    await runtime.session.signOut();
    await expect(signInTestUser(runtime)).rejects.toThrow(NewerDatabaseError);
    return services;
  }

  it('does not make the next start fail', async () => {
    const services = await failSignIn();

    expect(getStatus(await startRuntime(services))).toBe('signedOut');
  });

  it('leaves the data in place', async () => {
    const services = await failSignIn();

    const [connection] = services.sqliteFiles.connections.values();
    expect(await connection.query('select name from vehicles', [])).toEqual([['Daily Civic']]);
  });
});

describe('the same address under a new account id', () => {
  async function recreateAccount() {
    const { services, server, runtime } = await signInWithVehicle();
    await runtime.session.signOut();
    server.accounts.deleteAccount(server.accounts.findAccount(TEST_EMAIL));
    return { services, runtime, result: server.accounts.createSession(TEST_EMAIL, {}) };
  }

  it('is recognized', async () => {
    const { runtime, result } = await recreateAccount();

    expect(runtime.session.hasPreviousData(result.user)).toBe(true);
  });

  it('can keep the old data', async () => {
    const { runtime, result } = await recreateAccount();

    await runtime.session.signIn(result, 'keep');

    expect(await listVehicleNames(runtime)).toEqual(['Daily Civic']);
  });

  it('can erase the old data', async () => {
    const { services, runtime, result } = await recreateAccount();

    await runtime.session.signIn(result, 'erase');

    expect(await listVehicleNames(runtime)).toEqual([]);
    expect(services.sqliteFiles.connections.size).toBe(1);
  });
});
