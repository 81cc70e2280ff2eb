import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/record/categoryIcons';
import { Card, type IconName, IconTile, Text } from '@/components/ui';
import type { TypedRow } from '@/db/sync/rowTypes';
import type { ReviewDecision } from '@/hooks/sync/useReview';
import type { ReviewPhrases } from '@/i18n/reviewPhrases';
import { spacing } from '@/theme';

const ICON_BY_TYPE = {
  vehicle: 'car-outline',
  healthItem: 'pulse-outline',
  odometerReading: 'speedometer-outline',
  photo: 'image-outline',
  preferences: 'settings-outline',
  conflict: 'layers-outline',
} satisfies Record<string, IconName>;

/** The props that the cards of all entry kinds share. */
export interface ReviewEntryProps {
  phrases: ReviewPhrases;
  onDecide: (decision: ReviewDecision) => void;
}

interface ReviewCardProps {
  subject: TypedRow;
  phrases: ReviewPhrases;
  explanation: string;
  children: ReactNode;
}

export function ReviewCard({
  subject,
  phrases,
  explanation,
  children,
}: ReviewCardProps): ReactElement {
  const { title, subtitle } = phrases.describeRow(subject);
  const icon =
    subject.type === 'serviceRecord'
      ? CATEGORY_ICONS[subject.row.category]
      : ICON_BY_TYPE[subject.type];
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.labels}>
          <Text role="heading" aria-level={3} variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" tone="subtle">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      <Text variant="secondary">{explanation}</Text>
      {children}
    </Card>
  );
}

export function ReviewActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
