import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui';
import { spacing } from '@/theme';

/** A `Section` without the space above its label, which the form's own gap already provides. */
export function FormSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Section {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
});
