import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useAnnouncement } from '@/components/ui';
import type { BillingProblem } from '@/hooks/billing/useBillingActions';

const FAILURES: BillingProblem[] = ['refused', 'unreachable', 'unsaved'];

export function BillingNotice({ problem }: { problem: BillingProblem }): ReactElement {
  const { t } = useTranslation();
  const message = t(`paywall.problem.${problem}`);
  const isFailure = FAILURES.includes(problem);
  // A danger notice announces itself.
  useAnnouncement(isFailure ? undefined : message);
  const supportAction = {
    label: t('paywall.contactSupport'),
    onPress: () => router.push('/support'),
  };
  return (
    <Notice
      tone={isFailure ? 'danger' : 'primary'}
      message={message}
      action={problem === 'unavailable' ? supportAction : undefined}
    />
  );
}
