import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { fetchUser } from '@/services/api/accountApi';

/** Picks up a profile or password that another phone has set. Offline, the cached user stays. */
export function useUserRefresh(): void {
  const { api } = useAccount();
  const { session } = useRuntime();
  useQuery({
    queryKey: ['user'],
    async queryFn() {
      const user = await fetchUser(api);
      await session.updateUser(user);
      return user;
    },
  });
}
