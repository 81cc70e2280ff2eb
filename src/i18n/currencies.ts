import { data as isoCurrencies } from 'currency-codes';
import { upperFirst } from 'es-toolkit';

import { normalizeSearchText } from '@/domain/searchText';

/** ISO 4217 codes of metals, funds and accounting units, in which nobody pays a workshop. */
const NON_TENDER_CODE_PATTERN = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export interface Currency {
  code: string;
  name: string;
  searchText: string;
}

/** Hermes has no `Intl.DisplayNames`, so the name is cut from a formatted amount of 1. */
function getCurrencyName(code: string, language: string): string {
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return upperFirst(format.format(1).replace('1', '').trim());
}

/** Returns the currencies in the order of their codes, with names in `language`. */
export function listCurrencies(language: string): Currency[] {
  return isoCurrencies
    .filter(({ code }) => !NON_TENDER_CODE_PATTERN.test(code))
    .map(({ code, currency: isoName, countries }) => {
      const name = getCurrencyName(code, language);
      const searchText = normalizeSearchText([code, name, isoName, ...countries].join(' '));
      return { code, name, searchText };
    })
    .sort((first, second) => (first.code < second.code ? -1 : 1));
}

/** Returns the matches of `query`. The one whose code is `query`, else `currentCode`, is first. */
export function searchCurrencies(
  currencies: Currency[],
  query: string,
  currentCode: string,
): Currency[] {
  const term = normalizeSearchText(query);
  const getRank = ({ code }: Currency): number =>
    2 * Number(code === term.toUpperCase()) + Number(code === currentCode);
  return currencies
    .filter((currency) => currency.searchText.includes(term))
    .sort((first, second) => getRank(second) - getRank(first));
}
