import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Account, eraseAccountData, openAccount } from '../account/account';
import { createPublicClient } from '../api/apiClient';
import type { SignInResult, User } from '../api/apiTypes';
import type { AppServices } from '../appServices';
import type { SettingsStore } from '../settings/settings';
import {
  type AccountRegistry,
  findLocalAccount,
  findPreviousAccount,
  listOtherAccounts,
  loadAccountRegistry,
  type LocalAccount,
  saveAccountRegistry,
} from './accountRegistry';

export type SessionState =
  | { status: 'signedIn'; user: User; account: Account }
  /** `expiredEmail` is set when the server ended the session. */
  | { status: 'signedOut'; expiredEmail: string | null };

export interface Session {
  store: StoreApi<SessionState>;
  /** True if this phone holds data for the address of `user` under another account id. */
  hasPreviousData(user: User): boolean;
  signIn(result: SignInResult, previousData?: 'keep' | 'erase'): Promise<void>;
  /** Replaces the cached profile of the signed-in user. */
  updateUser(user: User): Promise<void>;
  /** Keeps the account's data on the phone, and does not wait for the server. */
  signOut(): Promise<void>;
  /**
   * Removes the data of `account` from the phone, after the server has deleted it. By then a
   * refused request may already have ended the session.
   */
  signOutAndErase(account: Account): Promise<void>;
}

/** Opens the cached session, if there is one, without reading the tokens or using the network. */
export async function restoreSession(
  services: AppServices,
  settings: SettingsStore,
): Promise<Session> {
  const { keyValueStore, tokenStore } = services;
  const store = createStore<SessionState>(() => ({ status: 'signedOut', expiredEmail: null }));
  const transitionMutex = new Mutex();
  let registry = await loadAccountRegistry(keyValueStore);

  async function updateRegistry(changes: Partial<AccountRegistry>): Promise<void> {
    const nextRegistry = { ...registry, ...changes };
    await saveAccountRegistry(keyValueStore, nextRegistry);
    registry = nextRegistry;
  }

  function registerAccount(localAccount: LocalAccount): Promise<void> {
    return updateRegistry({
      accounts: [...listOtherAccounts(registry, localAccount.storageId), localAccount],
      signedInUserId: localAccount.user.id,
    });
  }

  async function eraseAccount(storageId: string): Promise<void> {
    await eraseAccountData(services, storageId);
    await updateRegistry({ accounts: listOtherAccounts(registry, storageId) });
  }

  async function startSession({ user, storageId }: LocalAccount): Promise<void> {
    const account = await openAccount({
      services,
      settings,
      userId: user.id,
      storageId,
      onSessionExpired: () => void runIfSignedIn(() => endSession(account, user.email)),
    });
    store.setState({ status: 'signedIn', user, account }, true);
  }

  async function endSession(account: Account, expiredEmail: string | null): Promise<void> {
    if (account.signal.aborted) return;
    // A full disk must not block this. A cached session without tokens ends at its first request.
    await updateRegistry({ signedInUserId: null }).catch(noop);
    store.setState({ status: 'signedOut', expiredEmail }, true);
    await account.close();
    await tokenStore.clear();
  }

  function runIfSignedIn(transition: (account: Account) => Promise<void>): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      const state = store.getState();
      if (state.status === 'signedIn') await transition(state.account);
    });
  }

  const cachedAccount = findLocalAccount(registry, registry.signedInUserId);
  if (cachedAccount) await startSession(cachedAccount);

  return {
    store,
    hasPreviousData: (user) => findPreviousAccount(registry, user) !== undefined,

    signIn: ({ user, accessToken, refreshToken }, previousData = 'keep') =>
      transitionMutex.runExclusive(async () => {
        if (store.getState().status === 'signedIn') return;
        const previousAccount = findPreviousAccount(registry, user);
        if (previousAccount && previousData === 'erase') {
          await eraseAccount(previousAccount.storageId);
        }
        const knownAccount =
          findLocalAccount(registry, user.id) ?? findPreviousAccount(registry, user);
        const localAccount = { user, storageId: knownAccount?.storageId ?? services.createUuid() };
        await tokenStore.save({ userId: user.id, accessToken, refreshToken });
        await registerAccount(localAccount);
        try {
          await startSession(localAccount);
        } catch (error) {
          // Otherwise every later start would fail too, with no way to reach another account.
          await updateRegistry({ signedInUserId: null });
          await tokenStore.clear();
          throw error;
        }
      }),

    updateUser: (user) =>
      runIfSignedIn(async (account) => {
        if (account.userId !== user.id) return;
        await registerAccount({ user, storageId: account.storageId });
        store.setState({ user });
      }),

    signOut: () =>
      runIfSignedIn(async (account) => {
        // If this fails, the session stays in the account's list until it is revoked or expires.
        revokeCurrentSession(services).catch(noop);
        await endSession(account, null);
      }),

    signOutAndErase: (account) =>
      transitionMutex.runExclusive(async () => {
        await endSession(account, null);
        if (store.getState().status === 'signedOut') store.setState({ expiredEmail: null });
        await eraseAccount(account.storageId);
      }),
  };
}

async function revokeCurrentSession({ apiConfig, tokenStore }: AppServices): Promise<void> {
  const tokens = await tokenStore.load();
  if (tokens === null) return;
  await createPublicClient(apiConfig).post('/auth/sign-out', { refreshToken: tokens.refreshToken });
}
