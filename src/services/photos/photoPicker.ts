export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** Converts the image to an upright JPEG without metadata. Can be called once. */
  readJpeg(): Promise<Uint8Array>;
}

export interface PhotoPicker {
  /** Resolves to an empty list when the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[] | 'permissionDenied'>;
  /** Returns, once, what was picked while Android had stopped the app. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
  /** Opens the app's permissions in the system settings. */
  openSettings(): Promise<void>;
}
