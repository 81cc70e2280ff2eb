import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Text } from './Text';

const valueVariants = { regular: 'bodyStrong', large: 'title', lead: 'display' } as const;

/** A longer lead figure, such as IDR 25,000,000, is set in smaller type to fit a narrow phone. */
const MAX_LEAD_VALUE_LENGTH = 10;

interface StatProps {
  label: string;
  value: string;
  caption?: string;
  /** `lead` is a screen's one main figure. */
  size?: keyof typeof valueVariants;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Stat({
  label,
  value,
  caption,
  size = 'regular',
  tone,
  style,
}: StatProps): ReactElement {
  const valueSize = size === 'lead' && value.length > MAX_LEAD_VALUE_LENGTH ? 'large' : size;
  return (
    <View accessible style={[styles.stat, style]}>
      <Text variant={size === 'regular' ? 'caption' : 'secondary'} tone="subtle">
        {label}
      </Text>
      <Text variant={valueVariants[valueSize]} tone={tone}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone="subtle">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

/** Lays out `Stat`s side by side, and wraps them when their values do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  // The minimum width lines up the columns of cards whose values differ in length.
  stat: { flexGrow: 1, flexShrink: 1, minWidth: '29%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
});
