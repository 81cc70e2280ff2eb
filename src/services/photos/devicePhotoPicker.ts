import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { deleteIfPresent } from '@/services/storage/deviceFiles';

import { convertToJpeg } from './deviceImageConversion';
import type { PhotoPicker, PickedPhoto } from './photoPicker';

/** Deletes both files from the cache directory. The picker's copy still has its location tags. */
async function readJpeg(pickedUri: string): Promise<Uint8Array> {
  const jpegUri = await convertToJpeg(pickedUri).finally(() =>
    deleteIfPresent(new File(pickedUri)),
  );
  const jpegFile = new File(jpegUri);
  return jpegFile.bytes().finally(() => deleteIfPresent(jpegFile));
}

function listPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri }) => ({ readJpeg: () => readJpeg(uri) }));
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera') {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? listPickedPhotos(await launchCameraAsync()) : 'permissionDenied';
    }
    // The system's library picker runs outside the app and needs no permission.
    const result = await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return listPickedPhotos(result);
  },
  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listPickedPhotos(result) : [];
  },
  openSettings: () => Linking.openSettings(),
};
