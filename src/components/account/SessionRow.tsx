import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, ListRow, useToast } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { toCalendarDate } from '@/domain/calendarDate';
import { useSessionRevocation } from '@/hooks/account/useSessions';
import { useFormatter } from '@/hooks/useFormatter';
import { describeApiError } from '@/i18n/apiErrorPhrases';
import type { DeviceSession } from '@/services/api/accountApi';

export function SessionRow({ session }: { session: DeviceSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName || t('account.sessions.unnamed');
  const revocation = useSessionRevocation(() =>
    showToast({ message: t('account.sessions.signedOut', { name }) }),
  );

  if (session.isCurrent) {
    return (
      <ListRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={t('account.sessions.current')}
        subtitleTone="primary"
      />
    );
  }

  function openConfirmation(): void {
    revocation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        iconTone="subtle"
        title={name}
        subtitle={t('account.sessions.lastUsed', {
          date: formatter.formatShortDate(
            toCalendarDate(new Date(session.lastUsedAt)),
            currentDate,
          ),
        })}
        action={
          <Button
            variant="outline"
            size="small"
            label={t('account.signOut.action')}
            aria-label={t('account.sessions.signOutLabel', { name })}
            onPress={openConfirmation}
          />
        }
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('account.sessions.confirmTitle', { name })}
        message={t('account.sessions.confirmMessage')}
        confirmLabel={t('account.signOut.action')}
        isLoading={revocation.isPending}
        error={revocation.isError ? describeApiError(t, revocation.error) : undefined}
        onConfirm={() => revocation.mutate(session.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
