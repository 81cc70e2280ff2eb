import { MAX_ODOMETER } from './limits';
import type { ParseResult } from './parseResult';

export type IntegerError = 'empty' | 'invalid' | 'negative' | 'notInteger' | 'tooLarge';

/** The code points of zero in the Arabic, Persian, Devanagari, Bengali and Myanmar digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

// One separator throughout, with groups of three digits or the Indian groups of two (1,23,456).
const GROUPED_DIGITS = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Maps the digits, separators, spaces and minus signs of localized keyboards to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u1049]/g, convertToAsciiDigit)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/\u2019/g, "'")
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[\u061c\u200e\u200f]/g, '')
    .trim();
}

/** Returns the digits of plain or correctly grouped `text`, or null for any other text. */
export function removeDigitGrouping(text: string): string | null {
  return /^\d+$/.test(text) || GROUPED_DIGITS.test(text) ? text.replace(/\D/g, '') : null;
}

/** Parses a non-negative integer. `68,450` is digit grouping; `4,5` is an error, never 45. */
export function parseInteger(text: string, maximum: number): ParseResult<number, IntegerError> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, error: 'empty' };
  if (normalizedText.startsWith('-')) return { ok: false, error: 'negative' };

  const digits = removeDigitGrouping(normalizedText);
  if (digits === null) {
    const hasFraction = /^[\d., ']*[.,]\d+$/.test(normalizedText);
    return { ok: false, error: hasFraction ? 'notInteger' : 'invalid' };
  }
  const value = Number(digits);
  return value > maximum ? { ok: false, error: 'tooLarge' } : { ok: true, value };
}

export function parseOdometer(text: string): ParseResult<number, IntegerError> {
  return parseInteger(text, MAX_ODOMETER);
}
