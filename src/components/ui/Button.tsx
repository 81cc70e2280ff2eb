import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing, type Colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'outline' | 'text' | 'danger' | 'dangerText';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** `small` is a pill for use inside a row or card. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

/** A labeled callback that a component renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
): { color: string; backgroundColor?: string; borderColor?: string } {
  const { primaryText } = colors;
  return {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    secondary: {
      color: colors.text,
      backgroundColor: colors.surfaceRaised,
      borderColor: colors.outline,
    },
    tinted: { color: primaryText, backgroundColor: colors.primaryTint, borderColor: primaryText },
    outline: { color: primaryText, borderColor: colors.outlineStrong },
    text: { color: primaryText },
    danger: { color: colors.onPrimary, backgroundColor: colors.danger },
    dangerText: { color: colors.statusOverdue },
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { color, ...surfaceStyle } = getButtonColors(useTheme().colors, variant);
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.surface, styles[size], surfaceStyle]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />
        )}
        <Text variant={isSmall ? 'label' : 'bodyStrong'} style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  regular: {
    minHeight: CONTROL_HEIGHT,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  small: {
    minHeight: 36,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
