import { z } from 'zod';

const photoIdSchema = z.guid();

/** React Native's `FormData` reads a file from its `uri`, where the standard one takes a `Blob`. */
export type FormFile = Blob | { uri: string; name: string; type: string };

/** One account's photo files. Only names are stored, because iOS moves the app's directory. */
export interface PhotoDirectory {
  /** Resolves to a URI that an image view can show, or to null if the file does not exist. */
  findUri(fileName: string): Promise<string | null>;
  readBytes(fileName: string): Promise<Uint8Array>;
  openFormFile(fileName: string): Promise<FormFile>;
  /** A failed write leaves no partial file under `fileName`. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  deleteDirectory(): Promise<void>;
}

export interface PhotoFiles {
  getDirectory(storageId: string): PhotoDirectory;
}

export function isPhotoId(text: string): boolean {
  return photoIdSchema.safeParse(text).success;
}

/** Throws unless `photoId` is a UUID, so that no id can name a file outside the directory. */
export function getPhotoFileName(photoId: string): string {
  if (!isPhotoId(photoId)) throw new Error(`photoId ${photoId} is not a UUID`);
  return `${photoId}.jpg`;
}
