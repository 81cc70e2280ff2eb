import type { PhotoPicker, PickedPhoto } from '@/services/photos/photoPicker';

/** The start of a JPEG file, which is all that the stand-in checks, followed by `lastByte`. */
export function buildJpegBytes(lastByte = 0): Uint8Array {
  return Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, lastByte);
}

export function buildPickedPhotos(count: number): PickedPhoto[] {
  return Array.from({ length: count }, (_, index) => ({
    readJpeg: async () => buildJpegBytes(index),
  }));
}

export interface FakePhotoPicker extends PhotoPicker {
  /** The outcome of the next pick. Like some Android pickers, the fake ignores `maxCount`. */
  nextResult: ReturnType<PhotoPicker['pickPhotos']> | PickedPhoto[] | 'permissionDenied';
  pendingPhotos: PickedPhoto[];
  isSettingsOpen: boolean;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    nextResult: [],
    pendingPhotos: [],
    isSettingsOpen: false,
    pickPhotos: async () => picker.nextResult,
    takePendingPhotos: async () => picker.pendingPhotos.splice(0),
    async openSettings() {
      picker.isSettingsOpen = true;
    },
  };
  return picker;
}
