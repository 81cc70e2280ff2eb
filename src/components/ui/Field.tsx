import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above any control, with its hint or error below. */
export function Field({ label, hint, error, style, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="secondary" tone="subtle">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="secondary" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="subtle">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
