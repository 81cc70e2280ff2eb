import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/components/ui';
import { spacing } from '@/theme';

/** Lays out its `PhotoCell`s in three columns, or in two when their captions need the room. */
export function PhotoGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

export function PhotoCell({ children }: PropsWithChildren): ReactElement {
  const isTextLarge = useIsTextLarge();
  return <View style={[styles.cell, isTextLarge && styles.wideCell]}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  wideCell: { width: '50%' },
});
