import { createFormatter, type Formatter } from '@/i18n/formatter';

import { useCurrency } from './useCurrency';
import { useLocale } from './useLocale';

const formatters = new Map<string, Formatter>();

/** Every component gets the same formatter for a locale and currency, and so its Intl objects. */
function getFormatter(locale: string, currency: string): Formatter {
  const key = `${locale} ${currency}`;
  const formatter = formatters.get(key) ?? createFormatter({ locale, currency });
  formatters.set(key, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  return getFormatter(useLocale(), useCurrency());
}
