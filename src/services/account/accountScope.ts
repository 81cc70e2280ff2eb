import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';

import type { AccessTokenSource, ApiClient } from '../api/apiClient';
import type { AppServices } from '../appServices';
import type { SettingsStore } from '../settings/settings';

/** What the services of one signed-in account are built from. */
export interface AccountScope {
  services: AppServices;
  settings: SettingsStore;
  userId: string;
  /** Names the account's files on this phone. */
  storageId: string;
  database: Database;
  api: ApiClient;
  tokens: AccessTokenSource;
  /** The account's ISO 4217 currency code. */
  currency: StoreApi<string>;
  /** Aborts when the account closes. Whatever works for the account stops on it. */
  signal: AbortSignal;
}

/** Runs each of `cleanups` when `signal` aborts. */
export function runOnAbort(signal: AbortSignal, ...cleanups: (() => void)[]): void {
  signal.addEventListener('abort', () => cleanups.forEach((cleanup) => cleanup()));
}
