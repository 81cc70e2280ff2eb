import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { ChangeTopic, Executor } from '@/db/database';

interface DatabaseQueryOptions<Result> {
  /** Must hold every value that `read` depends on. */
  key: QueryKey;
  /** Must not resolve to undefined. */
  read: (executor: Executor) => Promise<Result>;
  /** The writes after which the query is read again. Defaults to those of synced rows. */
  topics?: ChangeTopic[];
  isEnabled?: boolean;
  /** Shows the result of the previous key while the next one loads. */
  keepsPreviousResult?: boolean;
  /** For a key that changes with each keystroke: an unused key is neither read nor cached. */
  isTransient?: boolean;
}

export function useDatabaseQuery<Result>({
  key,
  read,
  topics = ['ledger'],
  isEnabled = true,
  keepsPreviousResult = false,
  isTransient = false,
}: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const { database } = useAccount();
  return useQuery({
    queryKey: key,
    // TanStack Query cancels an unused query only if its function has accessed `signal`.
    queryFn: (context) => database.read(read, isTransient ? context.signal : undefined),
    meta: { topics },
    staleTime: Infinity,
    ...(isTransient && { gcTime: 0 }),
    enabled: isEnabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
}
