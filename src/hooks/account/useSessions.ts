import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { listSessions, revokeSession, type DeviceSession } from '@/services/api/accountApi';
import { ApiError } from '@/services/api/apiError';

const SESSIONS_KEY = ['sessions'];

export function useSessions(): UseQueryResult<DeviceSession[]> {
  const { api } = useAccount();
  return useQuery({ queryKey: SESSIONS_KEY, queryFn: () => listSessions(api), gcTime: 0 });
}

/** A session that has already ended counts as revoked. */
export function useSessionRevocation(
  onRevoked: () => void,
): UseMutationResult<void, Error, string> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId: string) =>
      revokeSession(api, sessionId).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
      }),
    onSuccess(_result, sessionId) {
      onRevoked();
      queryClient.setQueryData<DeviceSession[]>(SESSIONS_KEY, (sessions) =>
        sessions?.filter(({ id }) => id !== sessionId),
      );
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { session } = useRuntime();
  return useMutation({ mutationFn: () => session.signOut() });
}
