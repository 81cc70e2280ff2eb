import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const trackColor = value ? colors.primary : colors.outlineStrong;
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: trackColor, borderColor: trackColor }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.onPrimary }, offsetStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { paddingRight: THUMB_TRAVEL, borderWidth: 3, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
