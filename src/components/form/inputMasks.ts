import type { MaskArray } from 'react-native-mask-input';

import type { DatePattern } from '@/domain/dateText';

const DIGIT = /\p{Nd}/u;
const DIGIT_SEPARATOR = /\P{Nd}/u;
const NOT_CURRENCY_SIGN = /\P{Sc}/u;

/**
 * Removes a pasted currency sign, which the field already shows. Every other character stays, so
 * that invalid text remains visible beside its error and no digit changes its position.
 */
export function createAmountMask(text = ''): MaskArray {
  return Array.from({ length: text.length }, () => NOT_CURRENCY_SIGN);
}

/**
 * Inserts the separators while a date is typed. A part that a separator already ends keeps its
 * length, so that editing the day or month does not move digits into another part.
 */
export function createDateMask(pattern: DatePattern, text = ''): MaskArray {
  const endedParts = text.split(DIGIT_SEPARATOR).slice(0, -1);
  return pattern.order.flatMap((part, index) => {
    const digitCount = endedParts[index]?.length ?? (part === 'year' ? 4 : 2);
    const digits = Array.from({ length: digitCount }, () => DIGIT);
    return index === 0 ? digits : [pattern.separator, ...digits];
  });
}
