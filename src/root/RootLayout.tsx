import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { useSessionState } from '@/hooks/useSessionState';

import { useStackOptions } from './useStackOptions';

export function RootLayout(): ReactElement {
  const { colors, scheme } = useTheme();
  const isSignedIn = useSessionState().status === 'signedIn';

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
