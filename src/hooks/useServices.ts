import { useRuntime } from '@/contexts/RuntimeContext';
import type { AppServices } from '@/services/appServices';

export function useServices(): AppServices {
  return useRuntime().services;
}
