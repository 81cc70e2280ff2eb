import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useUser } from '@/contexts/AccountContext';

export function AccountSummary(): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <ListGroup>
      <ListRow
        hasChevron
        icon="person-outline"
        title={t('settings.account')}
        subtitle={email}
        onPress={() => router.push('/settings/account')}
      />
    </ListGroup>
  );
}
