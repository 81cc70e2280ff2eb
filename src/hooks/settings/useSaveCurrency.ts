import type { UseMutationResult } from '@tanstack/react-query';

import { saveCurrency } from '@/db/preferences';

import { useDatabaseMutation } from '../useDatabaseMutation';

export function useSaveCurrency(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(saveCurrency);
}
