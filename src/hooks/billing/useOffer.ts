import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { Offer } from '@/services/billing/billing';

import type { BillingProblem } from './useBillingActions';
import { useIsSlow } from './useIsSlow';

export interface OfferState {
  offer: Offer | null;
  isLoading: boolean;
  /** The reason why there is no offer to show. */
  problem: BillingProblem | null;
  reload: () => void;
}

export function useOffer(): OfferState {
  const { entitlements } = useAccount();
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ['offer'],
    queryFn: () => entitlements.getOffer(),
    // An outdated price must not show while the current one loads.
    gcTime: 0,
  });
  const isSlow = useIsSlow(isPending);

  function getProblem(): BillingProblem | null {
    if (isSlow) return 'slow';
    if (isError) return 'unreachable';
    return data === null ? 'unavailable' : null;
  }

  return {
    offer: data ?? null,
    isLoading: isPending,
    problem: getProblem(),
    reload: () => void refetch(),
  };
}
