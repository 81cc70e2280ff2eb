import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, useToast } from '@/components/ui';
import { useCodeRequest } from '@/hooks/account/useCodeRequest';
import { useCountdown } from '@/hooks/account/useCountdown';
import { describeApiError } from '@/i18n/apiErrorPhrases';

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
  const isCoolingDown = remainingSeconds > 0;

  function handleSent(): void {
    restart();
    onSent();
    showToast({ message: t('signIn.code.resent') });
  }

  return (
    <>
      <Button
        variant="text"
        label={
          isCoolingDown
            ? t('signIn.code.resendIn', { seconds: remainingSeconds })
            : t('signIn.code.resend')
        }
        disabled={isCoolingDown}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email, { onSuccess: handleSent })}
      />
      {codeRequest.isError && (
        <Notice tone="danger" message={describeApiError(t, codeRequest.error)} />
      )}
    </>
  );
}
