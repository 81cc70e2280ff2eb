import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const SAMPLE_BYTE_COUNT = 4096;

/** chardet reports at least this confidence for well-formed UTF-8 with a multi-byte character. */
const WELL_FORMED_UTF8_CONFIDENCE = 80;

/**
 * chardet's own ranking is unreliable on tables, which hold little prose: it prefers ISO-8859-2 to
 * well-formed UTF-8 with one pound sign. So only Cyrillic competes with the Western default.
 */
function detectEncoding(bytes: Uint8Array): string {
  const startIndex = bytes.findIndex((byte) => byte > 0x7f);
  if (startIndex < 0) return 'utf-8';

  const matches = analyse(bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT));
  const isUtf8 = matches.some(
    (match) => match.name === 'UTF-8' && match.confidence >= WELL_FORMED_UTF8_CONFIDENCE,
  );
  if (isUtf8) return 'utf-8';
  return matches[0]?.name === 'windows-1251' ? 'windows-1251' : 'windows-1252';
}

/** Decodes `bytes`, a byte order mark taking precedence, to text whose lines end with LF. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detectEncoding(bytes))
    .replace(/\r\n?/g, '\n')
    .replace(/[\0-\b\v\f\x0e-\x1f\ufeff]/g, '');
}
