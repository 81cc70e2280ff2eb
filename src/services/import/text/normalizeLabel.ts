import { normalizeSearchText } from '@/domain/searchText';

/** Reduces a header, keyword or name to lowercase words: ` Odo (KM)` becomes `odo km`. */
export function normalizeLabel(text: string): string {
  return normalizeSearchText(text.normalize('NFKC'))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
