import type { AppServices } from '@/services/appServices';

import { createFakeTokenStore } from '../fakes/memoryStores';

/** Replaces the services that a browser lacks. */
export function createPreviewServices(services: AppServices): AppServices {
  return {
    ...services,
    deviceName: 'Browser preview',
    tokenStore: createFakeTokenStore(services.keyValueStore),
  };
}
