import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { createQueryClient } from '@/services/account/queryClient';

import { useStackOptions } from './useStackOptions';

export function SignInLayout(): ReactElement {
  // No account is open here, so the sign-in mutations need a client of their own.
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={useStackOptions()} />
    </QueryClientProvider>
  );
}
