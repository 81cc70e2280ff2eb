import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderHost } from '@/components/reminders/ReminderHost';
import { PickerRecovery } from '@/components/photos/PickerRecovery';
import { AccountProvider } from '@/contexts/AccountContext';
import { useSessionState } from '@/hooks/useSessionState';

import { useStackOptions } from './useStackOptions';

export function AccountLayout(): ReactElement | null {
  const session = useSessionState();
  const stackOptions = useStackOptions();
  if (session.status !== 'signedIn') return null;

  return (
    <AccountProvider key={session.user.id} session={session}>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('(modal)/')
            ? { ...stackOptions, presentation: 'fullScreenModal', animation: 'slide_from_bottom' }
            : stackOptions
        }
      />
      <ReminderHost />
      <PickerRecovery />
    </AccountProvider>
  );
}
