import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useUser } from '@/contexts/AccountContext';
import type { ConfirmedForm } from '@/hooks/account/useConfirmedForm';
import { spacing } from '@/theme';

import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';

interface ConfirmationFieldsProps {
  confirmedForm: ConfirmedForm;
}

export function ConfirmationFields({
  confirmedForm,
}: ConfirmationFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { email } = useUser();
  const { form, method, sendCode, isSendingCode } = confirmedForm;
  if (method === 'none') return null;

  return method === 'password' ? (
    <View>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.confirmation.currentPassword')}
      />
      <Button
        variant="text"
        size="small"
        label={t('signIn.useCode')}
        isLoading={isSendingCode}
        onPress={sendCode}
        style={styles.switchButton}
      />
    </View>
  ) : (
    <View style={styles.code}>
      <Text tone="subtle">{t('signIn.code.sentTo', { email })}</Text>
      <CodeField control={form.control} name="code" />
      <ResendCodeButton email={email} onSent={() => form.resetField('code')} />
    </View>
  );
}

const styles = StyleSheet.create({
  switchButton: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
  code: { gap: spacing.sm },
});
