import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';

import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

export interface ListItemProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'aria-checked' | 'testID'
> {
  onPress?: () => void;
  disabled?: boolean;
  /** A second control, placed outside the row's own touch target. */
  action?: ReactNode;
}

/** The frame of a row in a `ListGroup`: divider, padding and press feedback around any content. */
export function ListItem({
  onPress,
  disabled,
  action,
  style,
  ...props
}: ListItemProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const hasSideAction = Boolean(action) && !isTextLarge;
  const contentStyle = [styles.content, hasSideAction && styles.contentBeforeAction, style];
  return (
    <View style={[styles.item, hasSideAction && styles.row, { borderColor: colors.outline }]}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={contentStyle}
          pressedStyle={{ backgroundColor: colors.surfaceRaised }}
          {...props}
        />
      ) : (
        <View style={contentStyle} {...props} />
      )}
      {action ? (
        <View style={hasSideAction ? styles.sideAction : styles.bottomAction}>{action}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderTopWidth: 1 },
  row: { flexDirection: 'row' },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  contentBeforeAction: { flex: 1, paddingRight: spacing.sm },
  bottomAction: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  sideAction: { maxWidth: '45%', justifyContent: 'center', paddingRight: spacing.lg },
});
