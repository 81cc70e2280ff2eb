import type { DistanceUnit } from '@/domain/model';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createMoneyFormatter, type MoneyFormatter } from './moneyFormatter';

export interface FormatterOptions {
  /** A BCP 47 tag, such as `de-DE`. */
  locale: string;
  /** An ISO 4217 code, such as `EUR`. */
  currency: string;
}

export interface Formatter extends MoneyFormatter, DateFormatter {
  /** `68,450`. Also the spelling for an integer field, which `parseInteger` accepts. */
  formatInteger(value: number): string;
  /** The values of a plural message: `count` selects the form, and `value` is shown. */
  getCountValues(count: number): { count: number; value: string };
  /** `68%` for 0.68. */
  formatPercent(fraction: number): string;
  /** `68,450 mi`, joined by a no-break space. */
  formatDistance(value: number, unit: DistanceUnit): string;
}

/** Constructing Intl objects is slow on Hermes: create one formatter and reuse it. */
export function createFormatter({ locale, currency }: FormatterOptions): Formatter {
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  return {
    ...createMoneyFormatter(locale, currency),
    ...createDateFormatter(locale),
    formatInteger: (value) => integerFormat.format(value),
    getCountValues: (count) => ({ count, value: integerFormat.format(count) }),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatDistance: (value, unit) => `${integerFormat.format(value)}\u00a0${unit}`,
  };
}
