import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { useBillingActions } from '@/hooks/billing/useBillingActions';
import { useEntitlementStatus } from '@/hooks/billing/useEntitlementStatus';

import { BillingNotice } from './BillingNotice';

export function ProSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const status = useEntitlementStatus();
  const { runAction, pendingAction, problem } = useBillingActions();
  const isRestoring = pendingAction === 'restore';
  return (
    <Section title={t('paywall.subscription')}>
      <ListGroup>
        <ListRow
          icon="sparkles-outline"
          title={t('paywall.title')}
          subtitle={status}
          hasChevron
          onPress={() => router.push('/paywall')}
        />
        <ListRow
          icon="refresh-outline"
          title={t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
          disabled={isRestoring}
          onPress={() => runAction('restore')}
        />
      </ListGroup>
      {problem && <BillingNotice problem={problem} />}
    </Section>
  );
}
