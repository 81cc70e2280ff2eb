import { describe, expect, it } from 'vitest';

import { listCurrencies, searchCurrencies } from './currencies';

function searchCodes(query: string, language = 'en'): string[] {
  return searchCurrencies(listCurrencies(language), query, 'USD').map(({ code }) => code);
}

describe('currencies', () => {
  it('names a currency in the language of the app', () => {
    const currency = listCurrencies('de').find(({ code }) => code === 'CHF');
    expect(currency?.name).toBe('Schweizer Franken');
  });

  it('lists the current currency first, and the others by code', () => {
    expect(searchCodes('').slice(0, 3)).toEqual(['USD', 'AED', 'AFN']);
  });

  it.each([
    ['a country', 'japan', 'en', ['JPY']],
    ['a name without its accent', 'turkische', 'de', ['TRY']],
    ['no metal', 'palladium', 'en', []],
    ['a shared currency with an X code', 'xof', 'en', ['XOF']],
  ])('finds %s', (_description, query, language, expectedCodes) => {
    expect(searchCodes(query, language)).toEqual(expectedCodes);
  });

  it('lists an exact code before names that contain it', () => {
    expect(searchCodes('sos')[0]).toBe('SOS');
  });
});
