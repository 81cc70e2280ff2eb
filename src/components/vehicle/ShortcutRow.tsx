import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Icon, type IconName, Text } from '@/components/ui';
import { spacing } from '@/theme';

export interface Shortcut {
  label: string;
  icon: IconName;
  href: Href;
}

/** Four labels fit side by side in this width at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 320;
/** From this width, the longest label also fits a quarter of the row. */
const MIN_EQUAL_TILES_WIDTH = 360;

/** Four tiles that lead to other screens, in two rows when the text is large. */
export function ShortcutRow({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const hasEqualTiles = width / fontScale >= MIN_EQUAL_TILES_WIDTH;
  return (
    <View style={[styles.row, !isSingleRow && styles.wrappedRow]}>
      {shortcuts.map(({ label, icon, href }) => (
        <Card
          key={icon}
          style={[styles.tile, hasEqualTiles && styles.equalTile, !isSingleRow && styles.wideTile]}
          onPress={() => router.push(href)}
        >
          <Icon name={icon} size={22} tone="primary" />
          <Text variant="caption" weight="medium">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrappedRow: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
  equalTile: { flexBasis: '20%' },
  wideTile: { flexBasis: '40%' },
});
