import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Screen, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface DocumentScreenProps {
  name: 'privacy' | 'terms' | 'support';
  /** Rendered between the summary and the sections. */
  children?: ReactNode;
}

export function DocumentScreen({ name, children }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const sections: Record<string, { title: string; body: string }> = t(`legal.${name}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen title={t(`legal.${name}.title`)}>
      <Text style={styles.summary}>{t(`legal.${name}.summary`)}</Text>
      {children}
      {Object.values(sections).map(({ title, body }) => (
        <Card key={title} style={styles.section}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {title}
          </Text>
          <Text variant="secondary" tone="subtle">
            {body}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.xs },
  section: { gap: spacing.xs },
});
