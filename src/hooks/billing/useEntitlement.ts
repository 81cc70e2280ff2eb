import type { UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { findCachedEntitlement } from '@/db/entitlementCache';
import { isProActive, type Entitlement } from '@/domain/entitlement';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** Reads the cache only, so it never waits for billing. `isPro` takes the expiry into account. */
export function useEntitlement(): UseQueryResult<Entitlement> {
  const { clock } = useAccount().services;
  return useDatabaseQuery({
    key: ['entitlement', useCurrentDate()],
    async read(executor) {
      const cached = await findCachedEntitlement(executor);
      return { isPro: isProActive(cached, clock.getNow()), expiresAt: cached?.expiresAt ?? null };
    },
    topics: ['entitlement'],
    keepsPreviousResult: true,
  });
}
