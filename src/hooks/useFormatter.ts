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

/** Formats amounts in the account's currency unless `currency` is given. */
export function useFormatter(currency?: string): Formatter {
  const accountCurrency = useCurrency();
  return getFormatter(useLocale(), currency ?? accountCurrency);
}
