import type { QueryClient } from '@tanstack/react-query';

import { openDatabase } from '@/db/database';

import { createAuthenticatedClient } from '../api/apiClient';
import type { AppServices } from '../appServices';
import { createAccessTokenSource } from '../auth/accessTokenSource';
import { type EntitlementService, startEntitlementService } from '../billing/entitlementService';
import { type AccountPhotos, startAccountPhotos } from '../photos/accountPhotos';
import { type AccountSync, startAccountSync } from '../sync/accountSync';
import type { AccountScope } from './accountScope';
import { loadCurrencyStore } from './currencyStore';
import { createQueryClient, refreshQueriesOnWrite } from './queryClient';

/** Everything that belongs to the signed-in account and stops when it changes. */
export interface Account extends AccountScope {
  queryClient: QueryClient;
  entitlements: EntitlementService;
  photos: AccountPhotos;
  sync: AccountSync;
  close(): Promise<void>;
}

interface AccountOptions extends Pick<
  AccountScope,
  'services' | 'settings' | 'userId' | 'storageId'
> {
  onSessionExpired: () => void;
}

export async function openAccount(options: AccountOptions): Promise<Account> {
  const abortController = new AbortController();
  const scope = await openAccountScope(options, abortController.signal);
  const queryClient = createQueryClient();
  refreshQueriesOnWrite(queryClient, scope.database);
  const sync = await startAccountSync(scope);

  return {
    ...scope,
    queryClient,
    entitlements: startEntitlementService(scope, scope.services.createBilling(scope.api)),
    photos: startAccountPhotos(scope, sync),
    sync,
    async close() {
      abortController.abort();
      queryClient.clear();
      await scope.database.close();
    },
  };
}

/** Deletes the files of an account that is not open. */
export async function eraseAccountData(services: AppServices, storageId: string): Promise<void> {
  services.fileSharing.deleteFiles();
  await services.photoFiles.getDirectory(storageId).deleteDirectory();
  await services.sqliteFiles.delete(getDatabaseFileName(storageId));
}

export function getDatabaseFileName(storageId: string): string {
  return `${storageId}.db`;
}

async function openAccountScope(
  { onSessionExpired, ...options }: AccountOptions,
  signal: AbortSignal,
): Promise<AccountScope> {
  const { services, userId, storageId } = options;
  const { apiConfig, tokenStore, clock, createUuid } = services;
  const database = await openDatabase({
    connection: await services.sqliteFiles.open(getDatabaseFileName(storageId)),
    getNow: () => clock.getNow(),
    createUuid,
  });
  const tokens = createAccessTokenSource({
    userId,
    apiConfig,
    tokenStore,
    signal,
    onSessionExpired,
  });
  return {
    ...options,
    database,
    tokens,
    api: createAuthenticatedClient(apiConfig, tokens, signal),
    currency: await loadCurrencyStore(database, services.region.currency),
    signal,
  };
}
