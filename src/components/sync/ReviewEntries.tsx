import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section, Text } from '@/components/ui';
import { keepAllCurrentVersions } from '@/db/review/conflicts';
import type { Review } from '@/db/review/review';
import { useFormatter } from '@/hooks/useFormatter';
import { createReviewPhrases } from '@/i18n/reviewPhrases';
import { spacing } from '@/theme';

import { ConflictCard } from './ConflictCard';
import { OrphanCard } from './OrphanCard';
import { RejectionCard } from './RejectionCard';
import type { ReviewEntryProps } from './ReviewCard';

interface ReviewEntriesProps extends Pick<ReviewEntryProps, 'onDecide'> {
  review: Review;
}

export function ReviewEntries({ review, onDecide }: ReviewEntriesProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { conflicts, orphanGroups, rejectedChanges, context } = review;
  const phrases = useMemo(
    () => createReviewPhrases(t, formatter, context),
    [t, formatter, context],
  );
  const entryProps = { phrases, onDecide };
  const hiddenCount =
    review.entryCount - conflicts.length - orphanGroups.length - rejectedChanges.length;

  const keepAllAction = {
    label: t('sync.conflict.keepAll'),
    onPress: () =>
      onDecide({
        write: keepAllCurrentVersions,
        confirmation: {
          title: t('sync.conflict.keepAllTitle'),
          message: t('sync.conflict.keepAllMessage'),
          confirmLabel: t('sync.conflict.keepAll'),
        },
      }),
  };

  return (
    <View style={styles.sections}>
      {rejectedChanges.length > 0 && (
        <Section title={t('sync.rejection.section')}>
          {rejectedChanges.map((change) => (
            <RejectionCard key={change.local.row.id} change={change} {...entryProps} />
          ))}
        </Section>
      )}
      {orphanGroups.length > 0 && (
        <Section title={t('sync.orphan.section')}>
          {orphanGroups.map((group) => (
            <OrphanCard key={group.parent.row.id} group={group} {...entryProps} />
          ))}
        </Section>
      )}
      {conflicts.length > 0 && (
        <Section
          title={t('sync.conflict.section')}
          action={conflicts.length > 1 ? keepAllAction : undefined}
        >
          {conflicts.map((conflict) => (
            <ConflictCard key={conflict.id} conflict={conflict} {...entryProps} />
          ))}
        </Section>
      )}
      {hiddenCount > 0 && (
        <Text variant="secondary" tone="subtle" align="center">
          {t('sync.review.more', formatter.getCountValues(hiddenCount))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The first section's label brings its own top padding.
  sections: { gap: spacing.md, marginTop: -spacing.md },
});
