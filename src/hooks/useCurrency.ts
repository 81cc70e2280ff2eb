import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';

/** Returns the account's ISO 4217 currency code. */
export function useCurrency(): string {
  return useStore(useAccount().currency);
}
