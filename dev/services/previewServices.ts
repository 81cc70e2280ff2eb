import type { AppServices } from '@/services/appServices';

import { browserFilePicker } from '../fakes/browserFilePicker';
import { browserPhotoFiles, browserPhotoPicker } from '../fakes/browserPhotos';
import { createFakeTokenStore } from '../fakes/memoryStores';

/** Replaces the services that a browser lacks. */
export function createPreviewServices(services: AppServices): AppServices {
  return {
    ...services,
    deviceName: 'Browser preview',
    filePicker: browserFilePicker,
    photoFiles: browserPhotoFiles,
    photoPicker: browserPhotoPicker,
    tokenStore: createFakeTokenStore(services.keyValueStore),
  };
}
