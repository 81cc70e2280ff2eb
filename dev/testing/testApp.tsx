import { afterEach, jest } from '@jest/globals';
import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Database } from '@/db/database';
import { AppProviders } from '@/root/AppProviders';
import type { Account } from '@/services/account/account';
import { type Runtime, startRuntime } from '@/services/runtime';

import { getOpenAccount, signInTestUser, stopRuntime } from './testRuntime';
import { createTestServices, type TestServices } from './testServices';

export interface TestApp {
  services: TestServices;
  runtime: Runtime;
  readonly account: Account;
  readonly database: Database;
  /** Renders the real routes at `url`. This turns on Jest's fake timers. */
  render(url?: string): Promise<ReturnType<typeof renderRouter>>;
}

const startedRuntimes: Runtime[] = [];

afterEach(async () => {
  cleanup();
  await Promise.all(startedRuntimes.splice(0).map(stopRuntime));
  jest.useRealTimers();
});

/** Starts the app on `services` as they are. Passing another app's services is a restart. */
export async function launchTestApp(services = createTestServices()): Promise<TestApp> {
  const runtime = await startRuntime(services);
  startedRuntimes.push(runtime);
  return {
    services,
    runtime,
    get account() {
      return getOpenAccount(runtime);
    },
    get database() {
      return getOpenAccount(runtime).database;
    },
    async render(url = '/') {
      const result = renderRouter('./app', {
        initialUrl: url,
        wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
      });
      await act(() => jest.advanceTimersByTimeAsync(0));
      return result;
    },
  };
}

/** Starts a fresh install and signs in. */
export async function startTestApp(overrides: Partial<TestServices> = {}): Promise<TestApp> {
  const app = await launchTestApp(createTestServices(overrides));
  await signInTestUser(app.runtime);
  return app;
}
