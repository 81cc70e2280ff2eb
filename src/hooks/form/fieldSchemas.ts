import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseDateText } from '@/domain/dateText';
import { MAX_AMOUNT_MINOR, MAX_ODOMETER } from '@/domain/limits';
import type { CalendarDate } from '@/domain/model';
import { parseAmount } from '@/domain/money';
import { parseInteger, type IntegerError } from '@/domain/numberText';
import type { ParseResult } from '@/domain/parseResult';
import type { Formatter } from '@/i18n/formatter';

/** Parses the text of a field into a value, or fails with a translated message. */
export type FieldSchema<Value> = z.ZodType<Value, string>;

export interface IntegerOptions {
  minimum?: number;
  maximum: number;
  /** Replaces the general message for these errors. */
  messages?: Partial<Record<IntegerError, string>>;
}

export interface FieldSchemas {
  /** Minor units. */
  amount: FieldSchema<number>;
  odometer: FieldSchema<number>;
  date: FieldSchema<CalendarDate>;
  /** A date up to and including the current one. */
  pastDate: FieldSchema<CalendarDate>;
  integer(options: IntegerOptions): FieldSchema<number>;
  /** Trimmed and not empty. */
  text(maxLength: number): FieldSchema<string>;
}

export interface FieldSchemaContext {
  t: TFunction;
  formatter: Formatter;
  currentDate: CalendarDate;
}

const EXAMPLE_AMOUNT_MINOR = 4995;

/** SQLite on iOS ends text at a NUL, and an unpaired surrogate is read back as three characters. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

function createParsingSchema<Value, ErrorCode extends string>(
  parse: (text: string) => ParseResult<Value, ErrorCode>,
  getMessage: (error: ErrorCode) => string,
): FieldSchema<Value> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: getMessage(result.error) });
    return z.NEVER;
  });
}

/** Makes a field optional: blank text parses to null. */
export function allowBlank<Value>(schema: FieldSchema<Value>): FieldSchema<Value | null> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createFieldSchemas(context: FieldSchemaContext): FieldSchemas {
  const { t, formatter, currentDate } = context;

  function createIntegerSchema(options: IntegerOptions): FieldSchema<number> {
    const { minimum = 0, maximum, messages } = options;
    const getMessage = (error: IntegerError): string =>
      messages?.[error] ??
      t(`validation.integer.${error}`, {
        minimum: String(minimum),
        maximum: formatter.formatInteger(maximum),
      });
    return createParsingSchema((text) => parseInteger(text, maximum), getMessage).refine(
      (value) => value >= minimum,
      { error: () => getMessage('negative') },
    );
  }

  const date = createParsingSchema(
    (text) => parseDateText(text, formatter.datePattern.order),
    (error) => t(`validation.date.${error}`, { example: formatter.formatDateInput(currentDate) }),
  );

  return {
    amount: createParsingSchema(parseAmount, (error) =>
      t(`validation.amount.${error}`, {
        example: formatter.formatAmountInput(EXAMPLE_AMOUNT_MINOR),
        limit: formatter.formatMoney(MAX_AMOUNT_MINOR),
      }),
    ),
    odometer: createIntegerSchema({ maximum: MAX_ODOMETER }),
    date,
    pastDate: date.refine((value) => value <= currentDate, t('validation.date.future')),
    integer: createIntegerSchema,
    text: (maxLength) =>
      z
        .string()
        .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
        .trim()
        .min(1, t('validation.required'))
        .max(maxLength, t('validation.tooLong', { limit: formatter.formatInteger(maxLength) })),
  };
}
