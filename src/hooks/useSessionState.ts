import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { SessionState } from '@/services/auth/session';

export function useSessionState(): SessionState {
  return useStore(useRuntime().session.store);
}
