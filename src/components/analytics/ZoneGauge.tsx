import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radius, spacing, type Tone } from '@/theme';

interface ZoneGaugeProps {
  /** Drawn equally wide, from left to right. */
  zones: { label: string; tone: Tone; isActive: boolean }[];
  /** The marker's position, clamped to the range 0 to 1. */
  fraction: number;
}

const MARKER_SIZE = 16;
const BAR_HEIGHT = 6;

/** Hidden from screen readers, because the text beside it states the verdict and the figure. */
export function ZoneGauge({ zones, fraction }: ZoneGaugeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.gauge}>
      {zones.map(({ label, tone, isActive }) => (
        <View key={label} style={styles.zone}>
          <View style={[styles.bar, { backgroundColor: getToneColors(colors, tone).foreground }]} />
          <Text
            variant="caption"
            tone={isActive ? 'default' : 'subtle'}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </View>
      ))}
      <View
        style={[
          styles.marker,
          { backgroundColor: colors.text, borderColor: colors.surface },
          { left: `${clamp(fraction, 0.01, 0.99) * 100}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', gap: 3 },
  zone: { flex: 1, gap: spacing.sm, paddingTop: (MARKER_SIZE - BAR_HEIGHT) / 2 },
  bar: { height: BAR_HEIGHT, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
