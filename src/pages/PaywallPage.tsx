import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProBenefits } from '@/components/billing/ProBenefits';
import { ProGate } from '@/components/billing/ProGate';
import { Button, closeScreen, FormScreen, Notice } from '@/components/ui';
import { useEntitlementStatus } from '@/hooks/billing/useEntitlementStatus';

export function PaywallPage(): ReactElement {
  const { t } = useTranslation();
  const status = useEntitlementStatus();
  return (
    <ProGate title={t('paywall.title')}>
      <FormScreen
        title={t('paywall.title')}
        footer={<Button label={t('common.done')} onPress={closeScreen} />}
      >
        <Notice tone="success" title={status} message={t('paywall.whereToFind')} />
        <ProBenefits />
      </FormScreen>
    </ProGate>
  );
}
