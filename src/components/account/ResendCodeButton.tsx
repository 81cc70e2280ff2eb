import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, Text, useToast } from '@/components/ui';
import { useCodeRequest } from '@/hooks/account/useCodeRequest';
import { useCountdown } from '@/hooks/account/useCountdown';
import { describeApiError } from '@/i18n/apiErrorPhrases';
import { spacing } from '@/theme';

const COOLDOWN_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Rendered once a first code has been sent, so it starts with the cooldown. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const codeRequest = useCodeRequest();
  const { remainingSeconds, restart } = useCountdown(COOLDOWN_SECONDS);

  function handleSent(): void {
    restart();
    onSent();
    showToast({ message: t('signIn.code.resent') });
  }

  if (remainingSeconds > 0) {
    return (
      <Text variant="secondary" tone="subtle" align="center" style={styles.cooldown}>
        {t('signIn.code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="text"
        label={t('signIn.code.resend')}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email, { onSuccess: handleSent })}
      />
      {codeRequest.isError && (
        <Notice tone="danger" message={describeApiError(t, codeRequest.error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cooldown: { paddingVertical: spacing.md },
});
