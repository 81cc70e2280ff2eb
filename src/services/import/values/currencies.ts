import { codes as listCurrencyCodes } from 'currency-codes';

/** Stands for the account's currency, where a source only marks the foreign ones. */
export const HOME_CURRENCY = '¤';

const DOLLAR_CODES = ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD', 'ARS', 'CLP', 'COP'];

/** Lowercase signs and abbreviations, each with the currencies that use it, commonest first. */
const CODES_BY_SIGN = new Map<string, string[]>([
  ['$', DOLLAR_CODES],
  ['dollar', DOLLAR_CODES],
  ['dollars', DOLLAR_CODES],
  ['us$', ['USD']],
  ['c$', ['CAD']],
  ['ca$', ['CAD']],
  ['a$', ['AUD']],
  ['au$', ['AUD']],
  ['nz$', ['NZD']],
  ['r$', ['BRL']],
  ['€', ['EUR']],
  ['euro', ['EUR']],
  ['euros', ['EUR']],
  ['£', ['GBP']],
  ['¥', ['JPY', 'CNY']],
  ['円', ['JPY']],
  ['₹', ['INR']],
  ['rs', ['INR', 'PKR', 'LKR']],
  ['₩', ['KRW']],
  ['₽', ['RUB']],
  ['руб', ['RUB']],
  ['₴', ['UAH']],
  ['₺', ['TRY']],
  ['₪', ['ILS']],
  ['₱', ['PHP']],
  ['฿', ['THB']],
  ['₫', ['VND']],
  ['kr', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['fr', ['CHF']],
  ['zł', ['PLN']],
  ['kč', ['CZK']],
  ['ft', ['HUF']],
  ['lei', ['RON']],
  ['r', ['ZAR']],
  ['rm', ['MYR']],
  ['rp', ['IDR']],
]);

const ISO_CODES = new Set(listCurrencyCodes());

/**
 * Returns the ISO 4217 code for a sign or code, or null when `text` names no currency. A sign that
 * several currencies share means `accountCurrency` if that is one of them.
 */
export function resolveCurrency(text: string, accountCurrency: string): string | null {
  if (text === HOME_CURRENCY) return accountCurrency;
  if (ISO_CODES.has(text.toUpperCase())) return text.toUpperCase();

  const codes = CODES_BY_SIGN.get(text.toLowerCase().replace(/\.$/, '')) ?? [];
  return codes.includes(accountCurrency) ? accountCurrency : (codes[0] ?? null);
}

export function isCurrencyText(text: string): boolean {
  return resolveCurrency(text, 'USD') !== null;
}
