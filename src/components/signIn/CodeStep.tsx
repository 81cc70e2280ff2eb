import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField } from '@/components/account/CodeField';
import { ResendCodeButton } from '@/components/account/ResendCodeButton';
import { Button, Notice } from '@/components/ui';
import { CODE_LENGTH } from '@/domain/accountLimits';
import { useCodeForm } from '@/hooks/signIn/useCodeForm';
import type { SignInResult } from '@/services/api/apiTypes';

import { StepHeading } from './StepHeading';

interface CodeStepProps {
  email: string;
  isOpening: boolean;
  onVerified: (result: SignInResult) => void;
}

export function CodeStep({ email, isOpening, onVerified }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, errorMessage } = useCodeForm(email, onVerified);

  function submitCompleteCode(code: string): void {
    if (code.length === CODE_LENGTH) submit();
  }

  return (
    <>
      <StepHeading
        icon="mail-open-outline"
        title={t('signIn.code.title')}
        message={t('signIn.code.sentTo', { email })}
      />
      <CodeField control={form.control} name="code" onChangeText={submitCompleteCode} />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={t('signIn.submit')} isLoading={isSubmitting || isOpening} onPress={submit} />
      <ResendCodeButton email={email} onSent={() => form.reset()} />
    </>
  );
}
