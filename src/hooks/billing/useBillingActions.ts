import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import type { BillingOutcome } from '@/services/billing/entitlementService';

import { useIsSlow } from './useIsSlow';

type BillingAction = 'purchase' | 'restore';

/** What the user has to be told while PRO is still locked. */
export type BillingProblem = Exclude<BillingOutcome, 'purchased' | 'restored'> | 'slow' | 'unsaved';

export interface BillingActions {
  runAction: (action: BillingAction) => void;
  pendingAction: BillingAction | null;
  problem: BillingProblem | null;
}

function isSuccess(outcome: BillingOutcome): outcome is 'purchased' | 'restored' {
  return outcome === 'purchased' || outcome === 'restored';
}

/** An action has no timeout: a store's sheet stays open for as long as the user needs. */
export function useBillingActions(): BillingActions {
  const { t } = useTranslation();
  const { entitlements } = useAccount();
  const showToast = useToast();
  const {
    mutate,
    variables,
    data: outcome,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (action: BillingAction) => entitlements[action](),
    onSuccess(result) {
      if (isSuccess(result))
        showToast({ message: t(`paywall.success.${result}`), tone: 'success' });
    },
  });
  const isSlow = useIsSlow(isPending);

  function getProblem(): BillingProblem | null {
    if (isSlow) return 'slow';
    if (isError) return 'unsaved';
    return outcome === undefined || isSuccess(outcome) ? null : outcome;
  }

  return { runAction: mutate, pendingAction: isPending ? variables : null, problem: getProblem() };
}
