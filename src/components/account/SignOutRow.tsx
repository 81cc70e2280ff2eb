import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentPhotosNotice } from '@/components/photos/UploadNotices';
import { UnsyncedChangesNotice } from '@/components/sync/UnsyncedChangesNotice';
import { ConfirmSheet, ListRow } from '@/components/ui';
import { useSignOut } from '@/hooks/account/useSessions';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        iconTone="subtle"
        title={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        isLoading={signOut.isPending}
        error={signOut.isError ? t('apiErrors.unexpected') : undefined}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      >
        <UnsyncedChangesNotice />
        <UnsentPhotosNotice />
      </ConfirmSheet>
    </>
  );
}
