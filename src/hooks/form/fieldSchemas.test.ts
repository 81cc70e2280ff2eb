import { describe, expect, it } from 'vitest';

import { createFormatter } from '@/i18n/formatter';
import { createI18n } from '@/i18n/i18n';

import { allowBlank, createFieldSchemas, type FieldSchema } from './fieldSchemas';

const schemas = createFieldSchemas({
  t: createI18n('en').t,
  formatter: createFormatter({ locale: 'en-US', currency: 'USD' }),
  currentDate: '2027-01-11',
});
const quantity = schemas.integer({ minimum: 1, maximum: 9999 });

describe('field schemas', () => {
  it.each<[string, unknown, FieldSchema<unknown>]>([
    ['49,95', 4995, schemas.amount],
    ['68.450', 68_450, schemas.odometer],
    ['01/11/2027', '2027-01-11', schemas.pastDate],
    ['01/12/2027', '2027-01-12', schemas.date],
    [' Main Street ', 'Main Street', schemas.text(11)],
    ['Tir\0es 🚗\ud83d', 'Tires 🚗', schemas.text(8)],
    [' ', null, allowBlank(schemas.amount)],
    ['0', 0, allowBlank(schemas.odometer)],
  ])('parse "%s" as %s', (text, expected, schema) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each<[string, string, FieldSchema<unknown>]>([
    ['abc', 'Enter an amount like 49.95', schemas.amount],
    ['-5', 'An amount cannot be negative', allowBlank(schemas.amount)],
    ['10000000', 'The most you can enter is 9,999,999', schemas.odometer],
    ['0', 'Enter 1 or more', quantity],
    ['4,5', 'Enter a whole number', quantity],
    ['02/30/2026', 'Enter a date like 01/11/2027', schemas.pastDate],
    ['01/12/2027', 'This date is in the future', schemas.pastDate],
    [' ', 'Fill this in', schemas.text(3)],
    ['four', 'Use at most 3 characters', schemas.text(3)],
  ])('reject "%s" with the one message "%s"', (text, message, schema) => {
    expect(schema.safeParse(text).error?.issues.map((issue) => issue.message)).toEqual([message]);
  });
});
