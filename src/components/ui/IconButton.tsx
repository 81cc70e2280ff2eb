import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. With `hasDot`, it must also say what the dot means. */
  label: string;
  tone?: Tone;
  size?: number;
  hasDot?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  size = 24,
  hasDot = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      pressedStyle={{ backgroundColor: colors.neutralTint }}
      {...props}
    >
      <Icon name={icon} size={size} tone={tone} />
      {hasDot && (
        <View
          testID="icon-button-dot"
          style={[
            styles.dot,
            { backgroundColor: colors.statusOverdue, borderColor: colors.background },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
