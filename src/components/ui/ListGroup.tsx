import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface ListGroupProps {
  /** Draws one slice of a group, for the items of a virtualized list. */
  position?: RowPosition;
  children: ReactNode;
}

/** A card of rows. Each row draws a divider above itself, and the group clips the first one. */
export function ListGroup({ position = 'only', children }: ListGroupProps): ReactElement {
  const { colors } = useTheme();
  const hasTopEdge = position === 'only' || position === 'first';
  const hasBottomEdge = position === 'only' || position === 'last';
  return (
    <View
      style={[
        styles.group,
        hasTopEdge && styles.topEdge,
        hasBottomEdge && styles.bottomEdge,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <View style={hasTopEdge && styles.clippedDivider}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1 },
  topEdge: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottomEdge: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  clippedDivider: { marginTop: -1 },
});
