import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ConfirmSheet, Notice, Text } from '@/components/ui';
import { NewerDatabaseError } from '@/db/migrate';
import type { SignInCompletion } from '@/hooks/signIn/useSignInCompletion';

interface SignInCompletionPromptsProps {
  completion: SignInCompletion;
}

export function SignInCompletionPrompts({
  completion,
}: SignInCompletionPromptsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const errorKind =
    completion.error instanceof NewerDatabaseError ? 'newerDatabase' : 'startFailed';
  return (
    <>
      {completion.error && (
        <Notice tone="danger" message={t(`common.errorPage.${errorKind}.message`)} />
      )}
      <BottomSheet
        isVisible={completion.needsChoice && !isConfirmingErase}
        title={t('signIn.previousData.title')}
        onClose={completion.cancel}
      >
        <Text tone="subtle">{t('signIn.previousData.message')}</Text>
        <Button label={t('signIn.previousData.keep')} onPress={() => completion.choose('keep')} />
        <Button
          variant="dangerText"
          label={t('signIn.previousData.erase')}
          onPress={() => setIsConfirmingErase(true)}
        />
      </BottomSheet>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingErase}
        title={t('signIn.previousData.eraseTitle')}
        message={t('signIn.previousData.eraseMessage')}
        confirmLabel={t('signIn.previousData.eraseConfirm')}
        onClose={() => setIsConfirmingErase(false)}
        onConfirm={() => {
          setIsConfirmingErase(false);
          completion.choose('erase');
        }}
      />
    </>
  );
}
