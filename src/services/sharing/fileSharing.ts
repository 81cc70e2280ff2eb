export type SharedFileType = 'csv' | 'zip' | 'pdf';

export const MIME_TYPES: Record<SharedFileType, string> = {
  csv: 'text/csv',
  zip: 'application/zip',
  pdf: 'application/pdf',
};

/** All values are in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface SharedFile {
  /** Opens the share sheet, and resolves when it closes. Neither platform reports the outcome. */
  share(): Promise<void>;
}

export interface WritableSharedFile extends SharedFile {
  append(bytes: Uint8Array): void;
}

/**
 * Temporary files for the share sheet. The receiving app may read a file after the sheet has
 * closed, so it stays until the next file of its type is created. `baseName` has no extension.
 */
export interface FileSharing {
  createFile(baseName: string, type: SharedFileType): WritableSharedFile;
  printPdf(baseName: string, html: string, layout: PageLayout): Promise<SharedFile>;
  /** Returns a data URL of `jpeg`, scaled down to at most `maxSideLength` pixels. */
  encodePrintImage(jpeg: Uint8Array, maxSideLength: number): Promise<string>;
  deleteFiles(): void;
}
