import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewEntries } from '@/components/sync/ReviewEntries';
import { ConfirmSheet, EmptyState, QueryBoundary, Screen } from '@/components/ui';
import { type ReviewDecision, useReview, useSaveReviewDecision } from '@/hooks/sync/useReview';

const NO_CONFIRMATION = { title: '', message: '', confirmLabel: '' };

export function ReviewPage(): ReactElement {
  const { t } = useTranslation();
  const query = useReview();
  const saveDecision = useSaveReviewDecision();
  const [unconfirmedDecision, setUnconfirmedDecision] = useState<ReviewDecision | null>(null);

  function handleDecision(decision: ReviewDecision): void {
    if (decision.confirmation) {
      setUnconfirmedDecision(decision);
    } else {
      saveDecision(decision);
    }
  }

  function confirmDecision(): void {
    if (unconfirmedDecision) saveDecision(unconfirmedDecision);
    setUnconfirmedDecision(null);
  }

  return (
    <Screen title={t('sync.review.title')}>
      <QueryBoundary query={query}>
        {(review) =>
          review.entryCount > 0 ? (
            <ReviewEntries review={review} onDecide={handleDecision} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('sync.review.nothing')}
              message={t('sync.review.emptyHint')}
            />
          )
        }
      </QueryBoundary>
      <ConfirmSheet
        {...(unconfirmedDecision?.confirmation ?? NO_CONFIRMATION)}
        isVisible={unconfirmedDecision !== null}
        isDestructive
        onConfirm={confirmDecision}
        onClose={() => setUnconfirmedDecision(null)}
      />
    </Screen>
  );
}
