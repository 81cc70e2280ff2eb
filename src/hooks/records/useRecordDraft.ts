import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';

import { deleteDraft, saveDraft } from '@/db/drafts';

import { useDatabaseMutation } from '../useDatabaseMutation';
import { useFormatter } from '../useFormatter';
import type { RecordFormDraft } from './recordDraft';
import type { RecordFormValues } from './recordFormValues';
import type { RecordFormSession } from './useRecordFormSession';

const DRAFT_DELAY_MS = 300;

/**
 * Stores the form while it differs from its pristine values. Returns the function that deletes the
 * draft and ends the session's writes.
 */
export function useRecordDraft(
  session: RecordFormSession,
  subscribe: UseFormSubscribe<RecordFormValues>,
): () => Promise<void> {
  const { draftKey, recordId, revision, pristineValues } = session;
  const { unit } = session.vehicle;
  const dateOrder = useFormatter().datePattern.order;
  const isClosed = useRef(false);

  const draftWrite = useDatabaseMutation((transaction, draft: RecordFormDraft | null) =>
    draft ? saveDraft(transaction, draftKey, draft) : deleteDraft(transaction, draftKey),
  );
  const storeValues = useDebouncedCallback((values: RecordFormValues) => {
    if (isClosed.current) return;
    draftWrite.mutate(
      isEqual(values, pristineValues) ? null : { recordId, revision, dateOrder, unit, values },
    );
  }, DRAFT_DELAY_MS);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) }),
    [subscribe, storeValues],
  );

  return () => {
    isClosed.current = true;
    // A draft that could not be deleted loses nothing, so a failure does not block the caller.
    return new Promise((resolve) => draftWrite.mutate(null, { onSettled: () => resolve() }));
  };
}
