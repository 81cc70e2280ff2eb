export type FileKind = 'zip' | 'workbook' | 'binary' | 'text';

const SAMPLE_BYTE_COUNT = 4096;
const MAX_CONTROL_BYTE_COUNT = 8;
const TAB = 0x09;

const SIGNATURES: { kind: FileKind; bytes: number[] }[] = [
  { kind: 'text', bytes: [0xff, 0xfe] }, // UTF-16, whose letters look like control bytes
  { kind: 'text', bytes: [0xfe, 0xff] },
  { kind: 'zip', bytes: [0x50, 0x4b, 0x03, 0x04] },
  { kind: 'zip', bytes: [0x50, 0x4b, 0x05, 0x06] }, // Without entries
  { kind: 'workbook', bytes: [0xd0, 0xcf, 0x11, 0xe0] }, // .xls
  { kind: 'binary', bytes: [0x25, 0x50, 0x44, 0x46] }, // PDF
];

/** Identifies a file by its leading bytes, since file names and MIME types are often wrong. */
export function detectFileKind(content: Uint8Array): FileKind {
  const signature = SIGNATURES.find(({ bytes }) =>
    bytes.every((byte, index) => content[index] === byte),
  );
  if (signature) return signature.kind;

  const controlBytes = content
    .subarray(0, SAMPLE_BYTE_COUNT)
    .filter((byte) => byte > 0 && byte < TAB);
  return controlBytes.length > MAX_CONTROL_BYTE_COUNT ? 'binary' : 'text';
}
