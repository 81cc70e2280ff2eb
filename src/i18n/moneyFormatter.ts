import BigNumber from 'bignumber.js';
import { memoize } from 'es-toolkit';

import { AMOUNT_DECIMAL_COUNT, convertToMajorUnits } from '@/domain/money';
import { normalizeNumberText } from '@/domain/numberText';

export interface MoneyFormatter {
  /** `$` */
  currencySymbol: string;
  hasDecimalComma: boolean;
  /** `$1,662.13`, or `¥4,500` in a currency without minor units. */
  formatMoney(amountMinor: number): string;
  /** `$600`, `$1.5k` or `$25M`, for chart axes. */
  formatCompactMoney(amountMinor: number): string;
  /** A cost per distance: `$0.20`, `$0.004` where two decimals would show zero, `—` for null. */
  formatRate(rateMinor: number | null): string;
  /** `1234.56`: the spelling for an amount field, which `parseAmount` accepts. */
  formatAmountInput(amountMinor: number): string;
}

// Hermes on iOS has no compact notation. The suffixes are for 10^3, 10^6, 10^9 and 10^12.
const COMPACT_SUFFIXES = ['k', 'M', 'B', 'T'];
const GERMAN_COMPACT_SUFFIXES = ['\u00a0Tsd.', '\u00a0Mio.', '\u00a0Mrd.', '\u00a0Bio.'];
const LAST_DIGIT = /\p{Nd}(?=\P{Nd}*$)/u;

const RATE_DECIMAL_COUNT = 2;
const SMALL_RATE_DECIMAL_COUNT = 3;
const SMALLEST_RATE = new BigNumber(1).shiftedBy(-SMALL_RATE_DECIMAL_COUNT);

export function createMoneyFormatter(locale: string, currency: string): MoneyFormatter {
  const getCurrencyFormat = memoize(
    (decimalCount: number) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      }),
  );
  // Rounding happens here, since Intl rounds halves to even on Hermes and up elsewhere.
  const formatMajorUnits = (amount: BigNumber, decimalCount: number): string =>
    getCurrencyFormat(decimalCount).format(amount.decimalPlaces(decimalCount).toNumber() || 0);

  const defaultFormat = new Intl.NumberFormat(locale, { style: 'currency', currency });
  const hasMinorUnits = defaultFormat.resolvedOptions().maximumFractionDigits !== 0;
  const hasDecimalComma = normalizeNumberText(new Intl.NumberFormat(locale).format(1.5)) === '1,5';
  const compactSuffixes = locale.startsWith('de') ? GERMAN_COMPACT_SUFFIXES : COMPACT_SUFFIXES;

  function formatCompactMoney(amountMinor: number): string {
    const amount = convertToMajorUnits(amountMinor).precision(3);
    const magnitude = Math.min(Math.floor((amount.e ?? 0) / 3), compactSuffixes.length);
    const suffix = compactSuffixes[magnitude - 1];
    const scaledAmount = suffix === undefined ? amount : amount.shiftedBy(-3 * magnitude);
    const decimalCount = Math.min(scaledAmount.decimalPlaces() ?? 0, AMOUNT_DECIMAL_COUNT);
    return suffix === undefined
      ? formatMajorUnits(scaledAmount, decimalCount === 0 ? 0 : AMOUNT_DECIMAL_COUNT)
      : formatMajorUnits(scaledAmount, decimalCount).replace(LAST_DIGIT, `$&${suffix}`);
  }

  function formatRate(rateMinor: number | null): string {
    if (rateMinor === null) return '—';
    const rate = convertToMajorUnits(rateMinor);
    if (rate.isZero() || !rate.decimalPlaces(RATE_DECIMAL_COUNT).isZero()) {
      return formatMajorUnits(rate, RATE_DECIMAL_COUNT);
    }
    return rate.decimalPlaces(SMALL_RATE_DECIMAL_COUNT).isZero()
      ? `<${formatMajorUnits(SMALLEST_RATE, SMALL_RATE_DECIMAL_COUNT)}`
      : formatMajorUnits(rate, SMALL_RATE_DECIMAL_COUNT);
  }

  function formatAmountInput(amountMinor: number): string {
    const amount = convertToMajorUnits(amountMinor);
    const text = amount.toFixed(hasMinorUnits || !amount.isInteger() ? AMOUNT_DECIMAL_COUNT : 0);
    return hasDecimalComma ? text.replace('.', ',') : text;
  }

  return {
    currencySymbol: normalizeNumberText(getCurrencyFormat(0).format(0)).replace('0', '').trim(),
    hasDecimalComma,
    formatMoney: (amountMinor) =>
      formatMajorUnits(convertToMajorUnits(amountMinor), hasMinorUnits ? AMOUNT_DECIMAL_COUNT : 0),
    formatCompactMoney,
    formatRate,
    formatAmountInput,
  };
}
