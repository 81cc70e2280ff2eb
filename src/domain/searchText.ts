import { deburr } from 'es-toolkit';

/** Removes differences of case, accents and white space, for searching and grouping. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, ' ').trim();
}
