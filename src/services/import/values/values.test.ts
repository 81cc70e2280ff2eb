import { describe, expect, it } from 'vitest';

import { resolveCurrency } from './currencies';
import { parseDateCell } from './dates';
import { parseAmountCell, parseOdometerCell } from './numbers';

describe('parseAmountCell', () => {
  it.each([
    ['$1,234.56', 123_456],
    ['1.234,50 €', 123_450],
    ['1\u202f234,5', 123_450],
    ["CHF 1'234.50", 123_450],
    ['1,23,456', 12_345_600],
    ['25.000.000', 2_500_000_000],
    ['70RM', 7000],
    ['Rs.500', 50_000],
    ['12,- €', 1200],
    [',5', 50],
    ['0.125', 13],
    ['2.498E+01', 2498],
    ['２４．９８', 2498],
    ['-$311.67', -31_167],
    ['($5.00)', -500],
    ['5.00-', -500],
    ['$ -', 0],
    ['-0.00', 0],
    ['n/a', null],
    ['-', null],
    ['free', null],
  ])('reads %s as %s', (text, amountMinor) => {
    expect(parseAmountCell(text, '.')?.amountMinor).toBe(amountMinor);
  });

  it.each([
    ['.', 123_400],
    [',', 123],
  ] as const)('reads 1,234 by the decimal mark %s', (decimalMark, amountMinor) => {
    expect(parseAmountCell('1,234', decimalMark)?.amountMinor).toBe(amountMinor);
  });

  it.each(['about 20', '20-30', '2 x 15', '12 34', '1.2.3', '1.5k', 'NaN', '#DIV/0!', '15%'])(
    'rejects %s',
    (text) => {
      expect(parseAmountCell(text, '.')).toBeNull();
    },
  );
});

describe('parseOdometerCell', () => {
  it.each([
    ['68,450', 68_450],
    ['68.450', 68_450],
    ['68 450', 68_450],
    ['166781.0', 166_781],
    ['71060,50', 71_061],
    ['1.234.567', 1_234_567],
    ['', null],
  ])('reads %s as %s', (text, value) => {
    expect(parseOdometerCell(text)?.value).toBe(value);
  });

  it('reads the unit beside the number', () => {
    expect(parseOdometerCell('68,450 miles')).toEqual({ value: 68_450, unit: 'mi' });
  });

  it.each(['45k', '-5', '$500', 'broken'])('rejects %s', (text) => {
    expect(parseOdometerCell(text)).toBeNull();
  });
});

describe('parseDateCell', () => {
  it.each([
    '2024-03-04',
    '2024/3/4 23:59',
    '2024-03-04T23:30:00-08:00',
    '20240304',
    '45355',
    '4 Mar 2024',
    '04-Mar-24',
    '4. März 2024',
    'March 4th, 2024',
    'Monday, March 4, 2024 9:05 PM',
    '2024年3月4日',
  ])('reads %s the same in every order', (text) => {
    expect(new Set(Object.values(parseDateCell(text, '2027-01-11')))).toEqual(
      new Set(['2024-03-04']),
    );
  });

  it('reads short numbers in each order', () => {
    expect(parseDateCell('12/03/21', '2027-01-11')).toEqual({
      monthFirst: '2021-12-03',
      dayFirst: '2021-03-12',
      yearFirst: '2012-03-21',
    });
  });

  it('puts a two-digit year far ahead in the last century', () => {
    expect(parseDateCell('3/14/98', '2027-01-11').monthFirst).toBe('1998-03-14');
  });

  it.each(['', 'soon', 'March 2024', '03/2024', '2024-02-30', '4 Foo 2024'])(
    'rejects "%s"',
    (text) => {
      expect(Object.values(parseDateCell(text, '2027-01-11'))).toEqual([null, null, null]);
    },
  );
});

it.each([
  ['$', 'CAD', 'CAD'],
  ['$', 'EUR', 'USD'],
  ['eur', 'USD', 'EUR'],
  ['kr.', 'DKK', 'DKK'],
  ['pcs', 'USD', null],
])('resolves %s in a %s account to %s', (text, accountCurrency, currency) => {
  expect(resolveCurrency(text, accountCurrency)).toBe(currency);
});
