import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  title: string;
  /** Subtle text at the right edge, such as a month's total. */
  detail?: string;
  action?: Action;
}

export function SectionLabel({ title, detail, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text role="heading" aria-level={2} variant="overline" tone="subtle" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="subtle">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** A `SectionLabel` above its content. */
export function Section({
  children,
  ...props
}: SectionLabelProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionLabel {...props} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -14,
  },
  content: { gap: spacing.md },
});
