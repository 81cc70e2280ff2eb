import { describe, expect, it } from '@jest/globals';
import { formatWithMask } from 'react-native-mask-input';

import type { DatePattern } from '@/domain/dateText';

import { createAmountMask, createDateMask } from './inputMasks';

describe('the amount mask', () => {
  it.each(['200', '12.345', '49,95', '-5', '1e3'])('leaves %s as typed', (text) => {
    expect(formatWithMask({ text, mask: createAmountMask }).masked).toBe(text);
  });

  it('removes a pasted currency sign', () => {
    expect(formatWithMask({ text: '$49.95', mask: createAmountMask }).masked).toBe('49.95');
  });
});

describe('the date mask', () => {
  const pattern: DatePattern = { order: ['month', 'day', 'year'], separator: '/' };

  it.each([
    ['011', '01/1'],
    ['01112027', '01/11/2027'],
    ['1/1/2027', '1/1/2027'],
    ['/11/2027', '/11/2027'],
    ['01//2027', '01//2027'],
    ['012/11/2027', '012/11/2027'],
    ['1.11.2027', '1/11/2027'],
  ])('shows %s as %s', (text, expected) => {
    expect(formatWithMask({ text, mask: createDateMask(pattern, text) }).masked).toBe(expected);
  });
});
