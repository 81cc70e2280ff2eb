import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_AMOUNT_MINOR } from './limits';
import { calculateRecordTotal, calculateTotalAdjustment, parseAmount } from './money';

describe('parseAmount', () => {
  it.each([
    ['49,95', 4995],
    ['49.95', 4995],
    [' $49.95 ', 4995],
    ['49,95\u00a0€', 4995],
    ['CHF 49.95', 4995],
    ['٤٩٫٩٥', 4995],
    ['12', 1200],
    ['12.', 1200],
    ['200', 20_000],
    [',5', 50],
    ['0', 0],
    ['1.15', 115],
    ['1,234.56', 123_456],
    ['1.234,56', 123_456],
    ['1 234,56', 123_456],
    ["1'234.56", 123_456],
    ['1,23,456.78', 12_345_678],
    ['25,000,000', 2_500_000_000],
    ['9,999,999,999.99', 999_999_999_999],
  ])('reads "%s" as %i minor units', (text, value) => {
    expect(parseAmount(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['  ', 'empty'],
    ['12.345', 'tooManyDecimals'],
    ['1,234', 'tooManyDecimals'],
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['-$5', 'negative'],
    ['\u22125', 'negative'],
    ['.', 'invalid'],
    ['$', 'invalid'],
    ['12k', 'invalid'],
    ['1e3', 'invalid'],
    ['1.2.3', 'invalid'],
    ['12,34.56', 'invalid'],
    ['49 95', 'invalid'],
    ['10000000000', 'tooLarge'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ ok: false, error });
  });

  it('never drops, shifts or rounds a digit of accepted text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789., '), maxLength: 12 });
    const getSignificantDigits = (text: string): string =>
      text.replace(/\D/g, '').replace(/^0+|0+$/g, '');

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseAmount(text);
        fc.pre(result.ok);
        expect(getSignificantDigits(String(result.value))).toBe(getSignificantDigits(text));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('reads every amount exactly with either separator', () => {
    const amountArbitrary = fc.integer({ min: 100, max: MAX_AMOUNT_MINOR });

    fc.assert(
      fc.property(amountArbitrary, fc.constantFrom('.', ','), (value, separator) => {
        const text = String(value).replace(/\d\d$/, `${separator}$&`);
        expect(parseAmount(text)).toEqual({ ok: true, value });
      }),
      { seed: 1 },
    );
  });
});

describe('record totals', () => {
  const parts = [
    { name: 'Oil', costMinor: 849, quantity: 4 },
    { name: 'Oil filter', costMinor: 999, quantity: 1 },
  ];

  it('adds each part cost times its quantity to labor', () => {
    expect(calculateRecordTotal(parts, 2500)).toBe(6895);
  });

  it('is zero without parts or labor', () => {
    expect(calculateRecordTotal([], 0)).toBe(0);
  });

  it.each([
    [7450, 555],
    [6000, -895],
    [6895, 0],
  ])('explains a total of %i by an adjustment of %i', (totalMinor, expected) => {
    expect(calculateTotalAdjustment({ parts, laborMinor: 2500, totalMinor })).toBe(expected);
  });
});
