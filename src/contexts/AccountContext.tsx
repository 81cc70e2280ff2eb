import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use } from 'react';

import type { Account } from '@/services/account/account';
import type { User } from '@/services/api/apiTypes';

interface SignedInSession {
  account: Account;
  user: User;
}

const AccountContext = createContext<SignedInSession | null>(null);

interface AccountProviderProps {
  session: SignedInSession;
  children: ReactNode;
}

export function AccountProvider({ session, children }: AccountProviderProps): ReactElement {
  return (
    <AccountContext value={session}>
      <QueryClientProvider client={session.account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  return useSignedInSession().account;
}

export function useUser(): User {
  return useSignedInSession().user;
}

function useSignedInSession(): SignedInSession {
  const session = use(AccountContext);
  if (session === null) throw new Error('This hook requires an AccountProvider');
  return session;
}
