import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outline },
    style,
  ];
  return onPress ? (
    <Touchable
      onPress={onPress}
      style={cardStyle}
      pressedStyle={{ backgroundColor: colors.surfaceRaised }}
      {...props}
    />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card },
});
