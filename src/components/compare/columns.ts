import { StyleSheet, type ScaledSize } from 'react-native';

import type { ComparisonFigure } from '@/domain/comparison';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

const COLUMN_FRACTIONS: Record<ComparisonFigure, number> = {
  spend: 0.4,
  costPerDistance: 0.3,
  score: 0.3,
};
/** The screen's margins, the row's padding and the gaps between the columns. */
const ROW_INSET = 4 * spacing.lg + 2 * spacing.md;
/** The mean width of a character of a figure, at the default text size. */
const CHARACTER_WIDTH = 8.8;

/** Shared by the header and the rows, so that their columns align. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  spend: { flex: COLUMN_FRACTIONS.spend },
  costPerDistance: { flex: COLUMN_FRACTIONS.costPerDistance },
  score: { flex: COLUMN_FRACTIONS.score },
});

export function fitsColumn(text: string, figure: ComparisonFigure, window: ScaledSize): boolean {
  const rowWidth = Math.min(window.width, MAX_CONTENT_WIDTH) - ROW_INSET;
  return text.length * CHARACTER_WIDTH * window.fontScale <= rowWidth * COLUMN_FRACTIONS[figure];
}
