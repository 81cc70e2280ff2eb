import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationFields } from '@/components/account/ConfirmationFields';
import { NewPasswordField } from '@/components/account/PasswordField';
import { SubmitFooter } from '@/components/account/SubmitFooter';
import { FormScreen, useDiscardConfirmation, useToast } from '@/components/ui';
import { useUser } from '@/contexts/AccountContext';
import { usePasswordForm } from '@/hooks/account/usePasswordForm';

export function PasswordPage(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { hasPassword } = useUser();
  const passwordForm = usePasswordForm(handleSaved);
  const { form, submit, isSubmitting, errorMessage } = passwordForm;
  const { discardSheet, leaveForm } = useDiscardConfirmation(form.formState.isDirty);

  function handleSaved(): void {
    showToast({ message: t('account.password.saved') });
    leaveForm();
  }

  return (
    <FormScreen
      title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
      leading="back"
      footer={
        <SubmitFooter
          label={t('account.password.submit')}
          errorMessage={errorMessage}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ConfirmationFields confirmedForm={passwordForm} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {discardSheet}
    </FormScreen>
  );
}
