import type { Account } from '@/services/account/account';
import type { Runtime } from '@/services/runtime';

import type { TestServices } from './testServices';

export const TEST_EMAIL = 'owner@example.com';

/** Signs in with a new session of the stand-in. `runtime` must run on `createTestServices`. */
export async function signInTestUser(runtime: Runtime, email = TEST_EMAIL): Promise<Account> {
  const { server, deviceName } = runtime.services as TestServices;
  await runtime.session.signIn(server.accounts.createSession(email, { deviceName }));
  return getOpenAccount(runtime);
}

export function getOpenAccount(runtime: Runtime): Account {
  const state = runtime.session.store.getState();
  if (state.status !== 'signedIn') throw new Error(`Session status is ${state.status}`);
  return state.account;
}

/** Closes the open account, as the end of the process would. The cached session stays. */
export async function stopRuntime(runtime: Runtime): Promise<void> {
  const state = runtime.session.store.getState();
  if (state.status === 'signedIn') await state.account.close();
}
