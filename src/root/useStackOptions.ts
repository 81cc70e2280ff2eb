import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/contexts/ThemeContext';

/** The screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
