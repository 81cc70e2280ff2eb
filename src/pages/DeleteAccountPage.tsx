import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationFields } from '@/components/account/ConfirmationFields';
import { SubmitFooter } from '@/components/account/SubmitFooter';
import { FormScreen, ListGroup, ListRow, Notice, Text, useToast } from '@/components/ui';
import { useUser } from '@/contexts/AccountContext';
import { useDeletionForm } from '@/hooks/account/useDeletionForm';

export function DeleteAccountPage(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { email } = useUser();
  const deletionForm = useDeletionForm((isErased) =>
    showToast(
      isErased
        ? { message: t('account.deletion.deleted') }
        : { message: t('account.deletion.eraseFailed'), tone: 'danger' },
    ),
  );
  const needsCode = deletionForm.method === 'none';

  return (
    <FormScreen
      title={t('account.deletion.title')}
      leading="back"
      footer={
        <SubmitFooter
          label={t(needsCode ? 'signIn.sendCode' : 'account.deletion.submit')}
          variant={needsCode ? 'primary' : 'danger'}
          errorMessage={deletionForm.errorMessage}
          isLoading={needsCode ? deletionForm.isSendingCode : deletionForm.isSubmitting}
          onPress={needsCode ? deletionForm.sendCode : deletionForm.submit}
        />
      }
    >
      <Notice
        tone="warning"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warning')}
      />
      <ListGroup>
        <ListRow
          hasChevron
          icon="share-outline"
          title={t('account.deletion.export')}
          subtitle={t('account.deletion.exportHint')}
          onPress={() => router.push('/export')}
        />
      </ListGroup>
      {needsCode && <Text tone="subtle">{t('account.confirmation.needsCode', { email })}</Text>}
      <ConfirmationFields confirmedForm={deletionForm} />
    </FormScreen>
  );
}
