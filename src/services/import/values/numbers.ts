import BigNumber from 'bignumber.js';

import type { DistanceUnit } from '@/domain/model';
import { AMOUNT_DECIMAL_COUNT } from '@/domain/money';
import { normalizeNumberText, removeDigitGrouping } from '@/domain/numberText';

import { isCurrencyText } from './currencies';
import { findDistanceUnit } from './units';

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** What people and spreadsheets write for "no value". */
const BLANK_CELL = /^([-–—?]*|n\/?a|none|null|unknown|unbekannt|k\. ?a\.)$/i;
const FREE_OF_CHARGE = /^(free|warranty|kostenlos|gratis|garantie)$/i;

const MAX_NUMBER_CELL_LENGTH = 40;
const NUMBER_CELL = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(?:e([+-]?\d{1,2}))?(?:[.,]-{0,2})?(\D*)$/i;

/** One mark before exactly three digits, as in `1,234`: a thousand, or one and a fraction. */
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface NumberCell {
  /** The digits with their grouping and decimal marks. */
  digits: string;
  exponent: number;
  isNegative: boolean;
  /** A currency or unit before or after the number. */
  affix: string;
}

export function isBlankCell(text: string): boolean {
  return BLANK_CELL.test(text);
}

export function splitNumberCell(text: string): NumberCell | null {
  if (text.length > MAX_NUMBER_CELL_LENGTH) return null;

  // The point of an abbreviation (Rs.500) is not a decimal mark.
  const normalizedText = normalizeNumberText(text).replace(/^(\p{L}+)\./u, '$1');
  const match = NUMBER_CELL.exec(normalizedText);
  if (match === null) return null;

  const [, prefix = '', digits = '', exponent = '0', suffix = ''] = match;
  return {
    digits,
    exponent: Number(exponent),
    // Accounting formats write a negative amount in parentheses, or with a trailing minus.
    isNegative: /[-(]/.test(prefix) || suffix.includes('-'),
    affix: (prefix + suffix).replace(/[-+() ]/g, ''),
  };
}

export function isAmbiguousNumber({ digits, exponent }: NumberCell): boolean {
  return exponent === 0 && AMBIGUOUS_DIGITS.test(digits);
}

/** The decimal mark that the digits themselves show or imply, or null when they show none. */
export function findDecimalMark(cell: NumberCell): DecimalMark | null {
  const marks = cell.digits.match(/[.,]/g) ?? [];
  if (marks.length === 0 || isAmbiguousNumber(cell)) return null;

  const isLastMarkPoint = marks.at(-1) === '.';
  const isLastMarkGrouping = marks.at(-1) === marks.at(-2);
  return isLastMarkPoint === isLastMarkGrouping ? ',' : '.';
}

/** `ambiguousMark` applies only to ambiguous digits; null reads their mark as digit grouping. */
function convertToNumber(cell: NumberCell, ambiguousMark: DecimalMark | null): BigNumber | null {
  const mark = findDecimalMark(cell) ?? ambiguousMark;
  const [integerText = '', fraction = '0', ...rest] = mark
    ? cell.digits.split(mark)
    : [cell.digits];
  const integerDigits = removeDigitGrouping(integerText || '0');
  if (integerDigits === null || rest.length > 0 || !/^\d+$/.test(fraction)) return null;

  return new BigNumber(
    `${cell.isNegative ? '-' : ''}${integerDigits}.${fraction}e${cell.exponent}`,
  );
}

export interface AmountCell {
  /** Null for a blank cell. */
  amountMinor: number | null;
  currencyText: string;
}

/** Returns null for text that is no amount. Unlike the form's parser, it rounds to minor units. */
export function parseAmountCell(text: string, decimalMark: DecimalMark | null): AmountCell | null {
  if (isBlankCell(text) || FREE_OF_CHARGE.test(text))
    return { amountMinor: null, currencyText: '' };

  const cell = splitNumberCell(text);
  if (cell === null) {
    // Excel's accounting format shows zero as a currency sign and a dash.
    const isZero = text.includes('-') && isCurrencyText(text.replace(/[-\s]/g, ''));
    return isZero ? { amountMinor: 0, currencyText: '' } : null;
  }
  const amount = convertToNumber(cell, decimalMark);
  if (amount === null || (cell.affix !== '' && !isCurrencyText(cell.affix))) return null;

  const amountMinor = amount.shiftedBy(AMOUNT_DECIMAL_COUNT).integerValue(BigNumber.ROUND_HALF_UP);
  return {
    amountMinor: amountMinor.isZero() ? 0 : amountMinor.toNumber(),
    currencyText: cell.affix,
  };
}

export interface OdometerCell {
  /** Null for a blank cell. */
  value: number | null;
  unit?: DistanceUnit;
}

/** Returns null for text that is no odometer value. `68,450` and `68.450` are both 68450. */
export function parseOdometerCell(text: string): OdometerCell | null {
  if (/^\d{1,9}$/.test(text)) return { value: Number(text) };
  if (isBlankCell(text)) return { value: null };

  const cell = splitNumberCell(text);
  const value = cell && convertToNumber(cell, null);
  const unit = findDistanceUnit(cell?.affix);
  if (cell === null || value === null || cell.isNegative) return null;
  if (cell.affix !== '' && unit === undefined) return null;
  return { value: value.integerValue(BigNumber.ROUND_HALF_UP).toNumber(), unit };
}
