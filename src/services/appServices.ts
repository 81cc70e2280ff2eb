import type { SqliteFiles } from '@/db/connection';

import type { ApiClient, ApiConfig } from './api/apiClient';
import type { TokenStore } from './auth/tokenStore';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { Region } from './locale/region';
import type { Network } from './network/network';
import type { KeyValueStore } from './storage/keyValueStore';

/** The app's boundaries with the device and the server. An entry point builds them. */
export interface AppServices {
  apiConfig: ApiConfig;
  clock: Clock;
  /** Identifies this phone in the account's list of sessions. */
  deviceName: string;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  network: Network;
  region: Region;
  sqliteFiles: SqliteFiles;
  tokenStore: TokenStore;
  createBilling: (api: ApiClient) => Billing;
  createUuid: () => string;
}
