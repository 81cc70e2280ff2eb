import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { SignInResult } from '@/services/api/apiTypes';

type PreviousDataChoice = 'keep' | 'erase';

export interface SignInCompletion {
  /** Opens the account, or first asks about the data of an earlier account with this address. */
  start: (result: SignInResult) => void;
  needsChoice: boolean;
  choose: (choice: PreviousDataChoice) => void;
  cancel: () => void;
  isOpening: boolean;
  /** Why the account's data could not be opened. */
  error: Error | null;
}

/** The steps on the phone after the server has accepted a code or password. */
export function useSignInCompletion(): SignInCompletion {
  const { session } = useRuntime();
  const [pendingResult, setPendingResult] = useState<SignInResult | null>(null);
  const opening = useMutation({
    mutationFn: ({ result, choice }: { result: SignInResult; choice?: PreviousDataChoice }) =>
      session.signIn(result, choice),
    gcTime: 0,
  });

  return {
    start(result) {
      if (session.hasPreviousData(result.user)) setPendingResult(result);
      else opening.mutate({ result });
    },
    needsChoice: pendingResult !== null,
    choose(choice) {
      if (pendingResult) opening.mutate({ result: pendingResult, choice });
      setPendingResult(null);
    },
    cancel: () => setPendingResult(null),
    isOpening: opening.isPending,
    error: opening.error,
  };
}
