import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentDate } from '@/contexts/CurrentDateContext';
import {
  findRecordFormSource,
  type RecordFormSource,
  type RecordFormTarget,
} from '@/db/records/recordFormSource';

import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';
import { restoreDraft } from './recordDraft';
import {
  createPristineValues,
  type CarriedFields,
  type RecordFormValues,
} from './recordFormValues';

/** One pass through the form, from opening it to a save. It does not change in between. */
export interface RecordFormSession extends RecordFormSource {
  sessionId: string;
  /** Known before the first save, so that a repeated save cannot create a second record. */
  recordId: string;
  /** The revision that the edit is based on; undefined for a new record. */
  revision: string | undefined;
  pristineValues: RecordFormValues;
  /** The values of a restored draft. */
  draftValues: RecordFormValues | null;
  /** Whether "Save and add another" started this session. */
  isFollowUp: boolean;
}

export type StartSession = (carried?: CarriedFields) => void;

export function useRecordFormSession(target: RecordFormTarget): {
  query: UseQueryResult<RecordFormSession | null>;
  startSession: StartSession;
} {
  const { createUuid } = useServices();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const [{ sessionId, carried }, setRequest] = useState(() => ({
    sessionId: createUuid(),
    carried: null as CarriedFields | null,
  }));

  const query = useDatabaseQuery({
    key: ['recordFormSession', sessionId, target],
    // No write refreshes the session: a change from another phone must not replace the base revision.
    topics: [],
    keepsPreviousResult: true,
    async read(executor): Promise<RecordFormSession | null> {
      const source = await findRecordFormSource(executor, target);
      if (source === null) return null;

      const draft = restoreDraft(source.draft, formatter, source.vehicle.unit);
      return {
        ...source,
        sessionId,
        recordId: draft?.recordId ?? source.original?.id ?? sessionId,
        revision: draft?.revision ?? source.original?.revision,
        pristineValues: createPristineValues({ source, formatter, currentDate }, carried),
        draftValues: draft?.values ?? null,
        isFollowUp: carried !== null,
      };
    },
  });

  return {
    query,
    startSession: (nextCarried) =>
      setRequest({ sessionId: createUuid(), carried: nextCarried ?? null }),
  };
}
