import { expect, it } from 'vitest';

import { normalizeSearchText } from './searchText';

it('removes differences of case, accents and white space', () => {
  expect(normalizeSearchText('  Öl-Wechsel\tCITROËN ')).toBe('ol-wechsel citroen');
});

it.each([
  ['Joe’s Garage', "joe's garage"],
  ['Wiper 24”', 'wiper 24"'],
  ['„Premium“', '"premium"'],
])('replaces the curly quotation marks of %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
