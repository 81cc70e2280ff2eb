import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/components/account/SubmitFooter';
import { FormTextField } from '@/components/form/FormTextField';
import { FormScreen, Text, useDiscardConfirmation, useToast } from '@/components/ui';
import { useProfileForm } from '@/hooks/account/useProfileForm';

export function ProfilePage(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { form, submit, isSubmitting, errorMessage } = useProfileForm(handleSaved);
  const { discardSheet, leaveForm } = useDiscardConfirmation(form.formState.isDirty);

  function handleSaved(): void {
    showToast({ message: t('account.profile.saved') });
    leaveForm();
  }

  return (
    <FormScreen
      title={t('account.profile.title')}
      leading="back"
      footer={
        <SubmitFooter
          label={t('common.save')}
          errorMessage={errorMessage}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text tone="subtle">{t('account.profile.hint')}</Text>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.profile.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phoneNumber')}
      />
      <FormTextField
        control={form.control}
        name="phoneNumber"
        label={t('account.profile.phoneNumber')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormTextField
        control={form.control}
        name="homeRegion"
        label={t('account.profile.homeRegion')}
        hint={t('account.profile.homeRegionHint')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {discardSheet}
    </FormScreen>
  );
}
