import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useMemo } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useSessionState } from '@/hooks/useSessionState';

import { useStackOptions } from './useStackOptions';

export function RootLayout(): ReactElement {
  const { colors, scheme } = useTheme();
  const { reminders } = useRuntime();
  const isSignedIn = useSessionState().status === 'signedIn';

  // The native stack's container has this background, which shows during a transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors.background, scheme]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  // The screens' effects run first, so their reads precede the launch's reminder check.
  useEffect(() => reminders.requestCheck(), [reminders]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
