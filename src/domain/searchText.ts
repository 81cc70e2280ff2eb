import { deburr } from 'es-toolkit';

/**
 * Removes differences of case, accents, quotation marks and white space, for searching and
 * grouping. The iOS keyboard types curly quotation marks, and Android's straight ones.
 */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\u2018-\u201b]/g, "'")
    .replace(/[\u201c-\u201f]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}
