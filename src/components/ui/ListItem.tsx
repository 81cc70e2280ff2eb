import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';

import { Touchable } from './Touchable';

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
  const contentStyle = [styles.content, action ? styles.contentBeforeAction : null, style];
  return (
    <View style={[styles.item, { borderColor: colors.outline }]}>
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
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', borderTopWidth: 1 },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  contentBeforeAction: { paddingRight: spacing.sm },
  action: { maxWidth: '45%', justifyContent: 'center', paddingRight: spacing.lg },
});
