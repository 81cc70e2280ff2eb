import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormScreen } from '@/components/record/form/RecordFormScreen';
import { FormScreen, QueryBoundary } from '@/components/ui';
import { useRecordFormSession } from '@/hooks/records/useRecordFormSession';

import { NotFoundPage } from './NotFoundPage';

/** Serves `/records/new?vehicleId=&itemKey=` and `/records/[recordId]/edit`. */
export function RecordFormPage(): ReactElement {
  const { t } = useTranslation();
  const {
    recordId,
    vehicleId = '',
    itemKey,
  } = useLocalSearchParams<{ recordId?: string; vehicleId?: string; itemKey?: string }>();
  const { query, startSession } = useRecordFormSession(
    recordId === undefined ? { kind: 'new', vehicleId, itemKey } : { kind: 'edit', recordId },
  );
  const session = query.data;
  const title = t(recordId === undefined ? 'record.form.newTitle' : 'record.form.editTitle');

  if (session === null) return <NotFoundPage />;
  if (session === undefined) {
    return (
      <FormScreen title={title}>
        <QueryBoundary query={query} />
      </FormScreen>
    );
  }
  return (
    <RecordFormScreen
      key={session.sessionId}
      title={title}
      session={session}
      startSession={startSession}
    />
  );
}
