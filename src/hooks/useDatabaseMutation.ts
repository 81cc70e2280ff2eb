import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { Transaction } from '@/db/database';

/** Runs `write` in one transaction. The queries that it affects refresh by themselves. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database } = useAccount();
  return useMutation({
    mutationFn: (input: Input) => database.write((transaction) => write(transaction, input)),
  });
}
