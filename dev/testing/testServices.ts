import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit';

import type { AppServices } from '@/services/appServices';
import type { Region } from '@/services/locale/region';

import { createFakeBilling, type FakeBilling } from '../fakes/fakeBilling';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { createFakeFilePicker, type FakeFilePicker } from '../fakes/fakeFilePicker';
import { createFakeFileSharing, type FakeFileSharing } from '../fakes/fakeFileSharing';
import { createFakeLifecycle, type FakeLifecycle } from '../fakes/fakeLifecycle';
import { createFakeNetwork, type FakeNetwork } from '../fakes/fakeNetwork';
import { createFakePhotoPicker, type FakePhotoPicker } from '../fakes/fakePhotoPicker';
import { createFakeNotifier, type FakeNotifier } from '../fakes/fakeNotifier';
import { FakeWebSocket } from '../fakes/fakeWebSocket';
import { createFakeWidget, type FakeWidget } from '../fakes/fakeWidget';
import { createMemoryPhotoFiles, type MemoryPhotoFiles } from '../fakes/memoryPhotoFiles';
import { createFakeTokenStore, createMemoryKeyValueStore } from '../fakes/memoryStores';
import { createMemorySqliteFiles, type MemorySqliteFiles } from '../fakes/nodeSqlite';
import { createInProcessApiConfig } from '../standIn/inProcessApiConfig';
import { createStandIn, type StandIn } from '../standIn/standIn';
import { TEST_DATE } from './builders';

export const US_REGION: Region = {
  languageTag: 'en-US',
  languageCode: 'en',
  regionCode: 'US',
  currency: 'USD',
  distanceUnit: 'mi',
};

export const GERMAN_REGION: Region = {
  languageTag: 'de-DE',
  languageCode: 'de',
  regionCode: 'DE',
  currency: 'EUR',
  distanceUnit: 'km',
};

/** `AppServices` with the controls of its fakes. */
export interface TestServices extends AppServices {
  billing: FakeBilling;
  clock: FakeClock;
  filePicker: FakeFilePicker;
  fileSharing: FakeFileSharing;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifier: FakeNotifier;
  photoFiles: MemoryPhotoFiles;
  photoPicker: FakePhotoPicker;
  /** Pass another phone's `server` as an override to share it. */
  server: StandIn;
  sqliteFiles: MemorySqliteFiles;
  widget: FakeWidget;
}

export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const clock = overrides.clock ?? createFakeClock(new Date(`${TEST_DATE}T12:00:00`));
  const billing = createFakeBilling({}, clock.getNow);
  const network = overrides.network ?? createFakeNetwork();
  const server = overrides.server ?? createStandIn({ getNow: clock.getNow });
  return {
    apiConfig: createInProcessApiConfig(server, network),
    appInfo: { version: '1.2.3', supportEmail: 'support@example.com' },
    backgroundScheduler: { registerDailyTask: noop },
    billing,
    clock,
    deviceName: 'Test phone',
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(),
    isSyncSupported: false,
    keyValueStore: createMemoryKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    network,
    notifier: createFakeNotifier(clock),
    photoFiles: createMemoryPhotoFiles(),
    photoPicker: createFakePhotoPicker(),
    region: US_REGION,
    server,
    sqliteFiles: createMemorySqliteFiles(),
    tokenStore: createFakeTokenStore(createMemoryKeyValueStore()),
    webSocketClass: FakeWebSocket,
    widget: createFakeWidget(),
    createBilling: () => billing,
    createUuid: randomUUID,
    ...overrides,
  };
}
