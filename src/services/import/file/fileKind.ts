export type FileKind = 'zip' | 'workbook' | 'binary' | 'text';

const SIGNATURES: { kind: FileKind; offset: number; bytes: number[] }[] = [
  { kind: 'zip', offset: 0, bytes: [0x50, 0x4b, 0x03, 0x04] },
  { kind: 'zip', offset: 0, bytes: [0x50, 0x4b, 0x05, 0x06] }, // Without entries
  { kind: 'workbook', offset: 0, bytes: [0xd0, 0xcf, 0x11, 0xe0] }, // .xls
  { kind: 'binary', offset: 0, bytes: [0x25, 0x50, 0x44, 0x46] }, // PDF
  { kind: 'binary', offset: 0, bytes: [0xff, 0xd8, 0xff] }, // JPEG
  { kind: 'binary', offset: 0, bytes: [0x89, 0x50, 0x4e, 0x47] }, // PNG
  { kind: 'binary', offset: 0, bytes: [0x1f, 0x8b] }, // gzip
  { kind: 'binary', offset: 0, bytes: [0x53, 0x51, 0x4c, 0x69, 0x74, 0x65] }, // SQLite
  { kind: 'binary', offset: 4, bytes: [0x66, 0x74, 0x79, 0x70] }, // HEIC and video
];

/** Identifies a file by its leading bytes, since file names and MIME types are often wrong. */
export function detectFileKind(content: Uint8Array): FileKind {
  const signature = SIGNATURES.find(({ offset, bytes }) =>
    bytes.every((byte, index) => content[offset + index] === byte),
  );
  return signature?.kind ?? 'text';
}
