import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { CONTROL_HEIGHT, radius, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The mean width that a segment's label needs at the default text size. */
const MIN_SEGMENT_WIDTH = 70;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. Wrap the control in a `Field` for a visible label. */
  label: string;
  /** `hasMenu` adds a chevron to a segment that opens further choices. */
  options: readonly { value: Value; label: string; hasMenu?: boolean }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const isSingleRow = width / options.length >= MIN_SEGMENT_WIDTH * fontScale;
  const columnCount = isSingleRow ? options.length : 2;
  // Segments are equally wide unless a label needs more. The remaining 10% is for the gaps.
  const minWidth = `${90 / columnCount}%` as const;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.group}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'subtle';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth },
              isSelected
                ? { backgroundColor: colors.primaryTint, borderColor: colors.primaryText }
                : { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised },
            ]}
          >
            <Text variant="label" align="center" tone={tone} style={styles.label}>
              {option.label}
            </Text>
            {option.hasMenu && <Icon name="chevron-down" size={14} tone={tone} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
