import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radius, spacing, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `plain` has no pill behind the icon and label. */
  variant?: 'tinted' | 'plain';
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'subtle',
  icon,
  variant = 'tinted',
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const pillStyle = [styles.pill, { backgroundColor: getToneColors(colors, tone).tint }];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, variant === 'tinted' && pillStyle]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="caption" weight="semibold" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A row, so that the pill keeps its content's width inside a stretching column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.card },
  label: { flexShrink: 1 },
});
