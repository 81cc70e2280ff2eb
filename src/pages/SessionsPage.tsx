import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionRow } from '@/components/account/SessionRow';
import { ListGroup, QueryBoundary, Screen, Text } from '@/components/ui';
import { useSessions } from '@/hooks/account/useSessions';
import { describeApiError } from '@/i18n/apiErrorPhrases';

export function SessionsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useSessions();
  return (
    <Screen title={t('account.sessions.title')}>
      <QueryBoundary query={query} errorMessage={describeApiError(t, query.error)}>
        {(sessions) => (
          <>
            <ListGroup>
              {sessions.map((session) => (
                <SessionRow key={session.id} session={session} />
              ))}
            </ListGroup>
            <Text variant="secondary" tone="subtle">
              {t('account.sessions.hint')}
            </Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
