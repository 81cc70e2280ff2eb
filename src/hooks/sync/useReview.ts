import type { UseQueryResult } from '@tanstack/react-query';

import { useToast } from '@/components/ui';
import type { ChangeTopic, Transaction } from '@/db/database';
import { countReviewEntries, readReview, type Review } from '@/db/review/review';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';

import { useDatabaseMutation } from '../useDatabaseMutation';
import { useDatabaseQuery } from '../useDatabaseQuery';

const REVIEW_TOPICS: ChangeTopic[] = ['ledger', 'outbox', 'sync'];

export function useReview(): UseQueryResult<Review> {
  return useDatabaseQuery({ key: ['review'], read: readReview, topics: REVIEW_TOPICS });
}

export function useReviewEntryCount(): number {
  const query = useDatabaseQuery({
    key: ['reviewEntryCount'],
    read: countReviewEntries,
    topics: REVIEW_TOPICS,
  });
  return query.data ?? 0;
}

export interface ReviewDecision {
  write: (transaction: Transaction) => Promise<void>;
  successMessage?: string;
  /** Makes the user confirm the decision first. */
  confirmation?: { title: string; message: string; confirmLabel: string };
}

/** Returns a function that saves a decision and reports the outcome in a toast. */
export function useSaveReviewDecision(): (decision: ReviewDecision) => void {
  const showToast = useToast();
  const showSaveFailure = useSaveFailureToast();
  const mutation = useDatabaseMutation((transaction, { write }: ReviewDecision) =>
    write(transaction),
  );
  return (decision) =>
    mutation.mutate(decision, {
      onSuccess: () => decision.successMessage && showToast({ message: decision.successMessage }),
      onError: showSaveFailure,
    });
}
