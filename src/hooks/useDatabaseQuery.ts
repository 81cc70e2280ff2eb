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
}

export function useDatabaseQuery<Result>({
  key,
  read,
  topics = ['ledger'],
  isEnabled = true,
  keepsPreviousResult = false,
}: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const { database } = useAccount();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { topics },
    staleTime: Infinity,
    enabled: isEnabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
}
