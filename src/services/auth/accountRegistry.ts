import type { User } from '../api/apiTypes';
import type { KeyValueStore } from '../storage/keyValueStore';

const KEY = 'accounts';

/** An account that has data on this phone. */
export interface LocalAccount {
  user: User;
  /** Names the account's files. It outlives `user.id` when a new account keeps the old data. */
  storageId: string;
}

export interface AccountRegistry {
  accounts: LocalAccount[];
  signedInUserId: string | null;
}

export async function loadAccountRegistry(store: KeyValueStore): Promise<AccountRegistry> {
  const json = await store.getItem(KEY);
  return json === null
    ? { accounts: [], signedInUserId: null }
    : (JSON.parse(json) as AccountRegistry);
}

export function saveAccountRegistry(
  store: KeyValueStore,
  registry: AccountRegistry,
): Promise<void> {
  return store.setItem(KEY, JSON.stringify(registry));
}

export function findLocalAccount(
  registry: AccountRegistry,
  userId: string | null,
): LocalAccount | undefined {
  return registry.accounts.find((account) => account.user.id === userId);
}

/** Finds the account with the address of `user` and another id, as after a server restore. */
export function findPreviousAccount(
  registry: AccountRegistry,
  user: User,
): LocalAccount | undefined {
  return registry.accounts.find(
    (account) =>
      account.user.id !== user.id && account.user.email.toLowerCase() === user.email.toLowerCase(),
  );
}

/** Returns the accounts other than the one with `storageId`. */
export function listOtherAccounts(registry: AccountRegistry, storageId: string): LocalAccount[] {
  return registry.accounts.filter((account) => account.storageId !== storageId);
}
