import { describe, expect, it } from 'vitest';

import { filterSuggestions } from './suggestions';

describe('filterSuggestions', () => {
  const names = ['Motoröl', 'Wiper blades', 'Ölfilter'];

  it('puts names that start with the text first, ignoring case and accents', () => {
    expect(filterSuggestions(names, 'OL')).toEqual(['Ölfilter', 'Motoröl']);
  });

  it('leaves out the name that is already typed', () => {
    expect(filterSuggestions(names, 'Ölfilter ')).toEqual([]);
  });

  it('offers the first six names for blank text', () => {
    expect(filterSuggestions([...'abcdefgh'], '')).toEqual([...'abcdef']);
  });
});
