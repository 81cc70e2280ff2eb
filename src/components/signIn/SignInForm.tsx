import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PasswordField } from '@/components/account/PasswordField';
import { FormTextField } from '@/components/form/FormTextField';
import { Button, Notice } from '@/components/ui';
import { useSignInCompletion } from '@/hooks/signIn/useSignInCompletion';
import { useSignInForm } from '@/hooks/signIn/useSignInForm';
import { spacing } from '@/theme';

import { SignInCompletionPrompts } from './SignInCompletionPrompts';

export function SignInForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const completion = useSignInCompletion();
  const signIn = useSignInForm(initialEmail, completion.start);
  const { form, submit, errorMessage } = signIn;
  const usesPassword = signIn.method === 'password';

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        hint={usesPassword || initialEmail !== '' ? undefined : t('signIn.newUserHint')}
        icon="mail-outline"
        inputMode="email"
        autoComplete={usesPassword ? 'username' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={usesPassword ? 'next' : 'send'}
        submitBehavior={usesPassword ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={usesPassword ? () => form.setFocus('password') : submit}
      />
      {usesPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label={t('signIn.password.label')}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      )}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <SignInCompletionPrompts completion={completion} />
      <Button
        label={t(usesPassword ? 'signIn.submit' : 'signIn.sendCode')}
        isLoading={signIn.isSubmitting || completion.isOpening}
        onPress={submit}
        style={styles.submit}
      />
      <Button
        variant="secondary"
        label={t(usesPassword ? 'signIn.useCode' : 'signIn.usePassword')}
        onPress={signIn.switchMethod}
      />
      {usesPassword && (
        <Button
          variant="text"
          label={t('signIn.password.forgot')}
          isLoading={signIn.isStartingReset}
          onPress={signIn.startPasswordReset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  submit: { marginTop: spacing.xs },
});
