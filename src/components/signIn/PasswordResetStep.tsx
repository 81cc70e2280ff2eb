import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/account/PasswordField';
import { Button, Notice } from '@/components/ui';
import { usePasswordResetForm } from '@/hooks/signIn/usePasswordResetForm';
import type { SignInResult } from '@/services/api/apiTypes';

import { StepHeading } from './StepHeading';

interface PasswordResetStepProps {
  result: SignInResult;
  isOpening: boolean;
  onDone: (result: SignInResult) => void;
}

export function PasswordResetStep({
  result,
  isOpening,
  onDone,
}: PasswordResetStepProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, errorMessage } = usePasswordResetForm(result, onDone);
  const isBusy = isSubmitting || isOpening;
  return (
    <>
      <StepHeading
        icon="key-outline"
        title={t('signIn.reset.title')}
        message={t('signIn.reset.message')}
      />
      <NewPasswordField
        autoFocus
        control={form.control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={t('signIn.reset.submit')} isLoading={isBusy} onPress={submit} />
      <Button
        variant="text"
        label={t('signIn.reset.skip')}
        disabled={isBusy}
        onPress={() => onDone(result)}
      />
    </>
  );
}
