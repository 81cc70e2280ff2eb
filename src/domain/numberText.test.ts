import { describe, expect, it } from 'vitest';

import { parseInteger, parseOdometer } from './numberText';

describe('parseOdometer', () => {
  it.each(['68450', '68,450', '68.450', '68 450', '68\u202f450', '68’450', ' 68450 ', '٦٨٤٥٠'])(
    'reads %s as 68450',
    (text) => {
      expect(parseOdometer(text)).toEqual({ ok: true, value: 68_450 });
    },
  );

  it('reads Indian digit grouping', () => {
    expect(parseOdometer('12,34,567')).toEqual({ ok: true, value: 1_234_567 });
  });

  it('accepts zero and the limit', () => {
    expect(parseOdometer('0')).toEqual({ ok: true, value: 0 });
    expect(parseOdometer('9,999,999')).toEqual({ ok: true, value: 9_999_999 });
  });

  it.each([
    ['', 'empty'],
    ['-5', 'negative'],
    ['68450.5', 'notInteger'],
    ['68,450.500', 'notInteger'],
    ['0,450', 'notInteger'],
    ['68k', 'invalid'],
    ['1e5', 'invalid'],
    ['6 8450', 'invalid'],
    ['10,000,000', 'tooLarge'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseOdometer(text)).toEqual({ ok: false, error });
  });
});

describe('parseInteger', () => {
  it('never reads the quantity 4,5 as 45', () => {
    expect(parseInteger('4,5', 9999)).toEqual({ ok: false, error: 'notInteger' });
  });
});
