import { noop } from 'es-toolkit';

import type { AppServices } from '@/services/appServices';

import { browserFilePicker } from '../fakes/browserFilePicker';
import { browserFileSharing } from '../fakes/browserFileSharing';
import { browserPhotoFiles, browserPhotoPicker } from '../fakes/browserPhotos';
import { createFakeNotifier } from '../fakes/fakeNotifier';
import { createFakeWidget } from '../fakes/fakeWidget';
import { createFakeTokenStore } from '../fakes/memoryStores';

/** Replaces the services that a browser lacks. */
export function createPreviewServices(services: AppServices): AppServices {
  return {
    ...services,
    backgroundScheduler: { registerDailyTask: noop },
    deviceName: 'Browser preview',
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    photoFiles: browserPhotoFiles,
    photoPicker: browserPhotoPicker,
    notifier: createFakeNotifier(services.clock),
    tokenStore: createFakeTokenStore(services.keyValueStore),
    widget: createFakeWidget(),
  };
}
