import BigNumber from 'bignumber.js';

import { MAX_AMOUNT_MINOR } from './limits';
import type { PartLine, ServiceRecord } from './model';
import { normalizeNumberText, removeDigitGrouping } from './numberText';
import type { ParseResult } from './parseResult';

export type AmountError = 'empty' | 'invalid' | 'negative' | 'tooManyDecimals' | 'tooLarge';

/** Amounts are hundredths in every currency, including those without minor units. */
export const AMOUNT_DECIMAL_COUNT = 2;

// A currency sign with an optional country prefix (US$), or an ISO 4217 code.
const CURRENCY_PREFIX = /^(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3}) */u;
const CURRENCY_SUFFIX = / ?(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3})$/u;

/**
 * The last point or comma is the decimal separator, unless it also occurs earlier (25,000,000).
 * So `1,234` has three decimals: reading it as grouping could be wrong by a factor of 1,000.
 */
function splitAtDecimalSeparator(text: string): { integerText: string; fractionText: string } {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isDecimal =
    separatorIndex >= 0 && text.indexOf(text.charAt(separatorIndex)) === separatorIndex;
  return isDecimal
    ? { integerText: text.slice(0, separatorIndex), fractionText: text.slice(separatorIndex + 1) }
    : { integerText: text, fractionText: '' };
}

/** Parses an amount with a decimal point or comma into minor units. It never rounds. */
export function parseAmount(text: string): ParseResult<number, AmountError> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, error: 'empty' };

  const numberText = normalizedText.replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
  if (!/\d/.test(numberText)) return { ok: false, error: 'invalid' };
  if (numberText.startsWith('-')) return { ok: false, error: 'negative' };

  const { integerText, fractionText } = splitAtDecimalSeparator(numberText);
  const integerDigits = integerText === '' ? '0' : removeDigitGrouping(integerText);
  if (integerDigits === null || !/^\d*$/.test(fractionText)) return { ok: false, error: 'invalid' };
  if (fractionText.length > AMOUNT_DECIMAL_COUNT) return { ok: false, error: 'tooManyDecimals' };

  const amountMinor = new BigNumber(`${integerDigits}.${fractionText || '0'}`).shiftedBy(
    AMOUNT_DECIMAL_COUNT,
  );
  return amountMinor.isGreaterThan(MAX_AMOUNT_MINOR)
    ? { ok: false, error: 'tooLarge' }
    : { ok: true, value: amountMinor.toNumber() };
}

export function convertToMajorUnits(amountMinor: number): BigNumber {
  return new BigNumber(amountMinor).shiftedBy(-AMOUNT_DECIMAL_COUNT);
}

export function sumAmounts(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((sum, amount) => sum.plus(amount), new BigNumber(0)).toNumber();
}

export function calculatePartTotal(part: Pick<PartLine, 'costMinor' | 'quantity'>): number {
  return new BigNumber(part.costMinor).times(part.quantity).toNumber();
}

export function calculateRecordTotal(parts: readonly PartLine[], laborMinor: number): number {
  return sumAmounts([...parts.map(calculatePartTotal), laborMinor]);
}

/** The share of the total that parts and labor do not explain: tax, or a discount if negative. */
export function calculateTotalAdjustment(
  record: Pick<ServiceRecord, 'parts' | 'laborMinor' | 'totalMinor'>,
): number {
  return sumAmounts([record.totalMinor, -calculateRecordTotal(record.parts, record.laborMinor)]);
}
