import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_HEIGHT = 56;

/** The distance above the bottom inset that the button occupies, margins included. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * spacing.lg;

export function FloatingActionButton({ label, icon = 'add', onPress }: Action): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      onPress={onPress}
      pressedStyle={styles.pressed}
      style={[
        styles.button,
        {
          bottom: insets.bottom + spacing.lg,
          backgroundColor: colors.primary,
          boxShadow: `0 6px 16px ${colors.shadow}`,
        },
      ]}
    >
      <Icon name={icon} size={24} color={colors.onPrimary} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={{ color: colors.onPrimary }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    height: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.9, transform: [{ scale: 0.96 }] },
});
