import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  /** `radio` for one choice of several, `checkbox` for many, `button` for a filter or suggestion. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  hasMenu = false,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const tone = isSelected ? 'primary' : 'subtle';
  const leadingIcon = role === 'checkbox' && isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { borderColor: colors.primaryText, backgroundColor: colors.primaryTint }
            : { borderColor: colors.outlineStrong },
        ]}
      >
        {leadingIcon && <Icon name={leadingIcon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  /** Names the group for screen readers. */
  label?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
