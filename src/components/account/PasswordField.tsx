import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormFieldProps } from '@/components/form/FormTextField';
import { IconButton } from '@/components/ui';
import { MIN_PASSWORD_LENGTH } from '@/domain/accountLimits';

export function PasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values, Values>,
): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      action={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          label={t(isRevealed ? 'signIn.password.hide' : 'signIn.password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values, Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('signIn.password.newLabel')}
      hint={t('signIn.password.newHint', { minimum: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}
