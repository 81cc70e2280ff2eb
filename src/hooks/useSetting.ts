import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Settings } from '@/services/settings/settings';

/** Returns a setting of this phone and its setter, like `useState`. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useRuntime();
  const value = useStore(settings, (state) => state[key]);
  return [value, (nextValue) => settings.setState({ [key]: nextValue })];
}
