import { sum } from 'es-toolkit';
import Papa from 'papaparse';

export const SEPARATORS = [',', ';', '\t', '|'] as const;
export type Separator = (typeof SEPARATORS)[number];

const SAMPLE_LENGTH = 32_768;

/** A sign that the cell was split at the wrong character. */
const UNSPLIT_SYNTAX = /[,;\t|]|"[^"]*"./;

/** Counts the cleanly split cells, twice in a row that is as long as the one above it. */
function scoreSeparator(sample: string, separator: Separator): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter: separator, newline: '\n' });
  return sum(
    data.map((cells, index) => {
      if (cells.length === 1) return 0;
      const cleanCount = cells.filter((cell) => !UNSPLIT_SYNTAX.test(cell.trim())).length;
      return cells.length === data[index - 1]?.length ? 2 * cleanCount : cleanCount;
    }),
  );
}

/**
 * Returns the separators that split `text` best: more than one when they tie. Papa's own guess
 * needs equally long rows, which files with title rows or several sections do not have.
 */
export function detectSeparators(text: string): [Separator, ...Separator[]] {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((separator) => scoreSeparator(sample, separator));
  const bestScore = Math.max(...scores);
  const [best = ',', ...tied] = SEPARATORS.filter((_, index) => scores[index] === bestScore);
  return bestScore === 0 ? [','] : [best, ...tied];
}
