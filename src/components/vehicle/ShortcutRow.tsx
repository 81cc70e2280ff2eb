import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, type IconName, Text } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

export interface Shortcut {
  label: string;
  icon: IconName;
  tone?: Tone;
  href: Href;
}

/** A row of equal tiles that lead to other screens. With large text it wraps. */
export function ShortcutRow({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, tone = 'primary', href }) => (
        <Card key={icon} style={styles.tile} onPress={() => router.push(href)}>
          <Icon name={icon} size={22} tone={tone} />
          <Text variant="caption" weight="medium">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});
