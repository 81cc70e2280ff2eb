import { randomUUID } from 'node:crypto';

import type { Account } from '@/services/account/account';
import type { Runtime } from '@/services/runtime';

export const TEST_EMAIL = 'owner@example.com';

export async function signInTestUser(runtime: Runtime, email = TEST_EMAIL): Promise<Account> {
  await runtime.session.signIn({
    accessToken: 'access',
    refreshToken: 'refresh',
    user: {
      id: randomUUID(),
      email,
      displayName: '',
      phoneNumber: '',
      homeRegion: '',
      hasPassword: false,
      createdAt: runtime.services.clock.getNow().toISOString(),
    },
  });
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
