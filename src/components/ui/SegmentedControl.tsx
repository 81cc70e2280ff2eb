import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. Wrap the control in a `Field` for a visible label. */
  label: string;
  options: readonly { value: Value; label: string }[];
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
  // Segments are equally wide unless a label needs more. The remaining 10% is for the gaps.
  const minWidth = `${90 / options.length}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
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
            <Text variant="label" align="center" tone={isSelected ? 'primary' : 'subtle'}>
              {option.label}
            </Text>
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
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
