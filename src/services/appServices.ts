import type { SqliteFiles } from '@/db/connection';

import type { ApiClient, ApiConfig } from './api/apiClient';
import type { TokenStore } from './auth/tokenStore';
import type { BackgroundScheduler } from './background/backgroundScheduler';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { FilePicker } from './import/filePicker';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { Region } from './locale/region';
import type { Network } from './network/network';
import type { PhotoFiles } from './photos/photoFiles';
import type { PhotoPicker } from './photos/photoPicker';
import type { Notifier } from './reminders/notifier';
import type { FileSharing } from './sharing/fileSharing';
import type { KeyValueStore } from './storage/keyValueStore';
import type { WebSocketClass } from './sync/syncSocket';
import type { Widget } from './widget/widget';

/** The app's boundaries with the device and the server. An entry point builds them. */
export interface AppServices {
  apiConfig: ApiConfig;
  /** Without a `supportEmail`, the Support screen shows only its answers. */
  appInfo: { version: string; supportEmail?: string };
  backgroundScheduler: BackgroundScheduler;
  clock: Clock;
  /** Identifies this phone in the account's list of sessions. */
  deviceName: string;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  /** False for a server without `/sync`, which keeps backup paused. */
  isSyncSupported: boolean;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  network: Network;
  notifier: Notifier;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  region: Region;
  sqliteFiles: SqliteFiles;
  tokenStore: TokenStore;
  webSocketClass: WebSocketClass;
  widget: Widget;
  createBilling: (api: ApiClient) => Billing;
  createUuid: () => string;
}
