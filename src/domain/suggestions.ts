import { partition } from 'es-toolkit';

import { normalizeSearchText } from './searchText';

const MAX_SUGGESTION_COUNT = 6;

/**
 * Selects the names that contain `text`, without regard to case or accents. Those that start with
 * it come first, and a name that is already typed exactly is left out.
 */
export function filterSuggestions(names: readonly string[], text: string): string[] {
  const searchText = normalizeSearchText(text);
  const matches = names.filter(
    (name) => name !== text.trim() && normalizeSearchText(name).includes(searchText),
  );
  return partition(matches, (name) => normalizeSearchText(name).startsWith(searchText))
    .flat()
    .slice(0, MAX_SUGGESTION_COUNT);
}
