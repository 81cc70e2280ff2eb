import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

/** Shared by the header and the rows, so that their columns align. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  spend: { flex: 1.4 },
  costPerDistance: { flex: 1.1 },
  score: { flex: 1 },
});
