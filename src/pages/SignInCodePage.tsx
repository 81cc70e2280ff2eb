import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '@/components/signIn/CodeStep';
import { PasswordResetStep } from '@/components/signIn/PasswordResetStep';
import { SignInCompletionPrompts } from '@/components/signIn/SignInCompletionPrompts';
import { FormScreen } from '@/components/ui';
import { useSignInCompletion } from '@/hooks/signIn/useSignInCompletion';
import type { SignInResult } from '@/services/api/apiTypes';

export function SignInCodePage(): ReactElement {
  const { t } = useTranslation();
  const { email, purpose } = useLocalSearchParams<{ email?: string; purpose?: string }>();
  const completion = useSignInCompletion();
  const [resetResult, setResetResult] = useState<SignInResult | null>(null);
  if (!email) return <Redirect href="/sign-in" />;

  const { isOpening, start } = completion;
  return (
    <FormScreen title={t('signIn.submit')} leading="back">
      {resetResult ? (
        <PasswordResetStep result={resetResult} isOpening={isOpening} onDone={start} />
      ) : (
        <CodeStep
          email={email}
          isOpening={isOpening}
          onVerified={purpose === 'reset' ? setResetResult : start}
        />
      )}
      <SignInCompletionPrompts completion={completion} />
    </FormScreen>
  );
}
