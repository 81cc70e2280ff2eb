import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { DocumentScreen } from '@/components/legal/DocumentScreen';
import { ListGroup, ListRow, useToast } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

export function SupportPage(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { version, supportEmail } = useServices().appInfo;

  function openMailApp(email: string): void {
    const subject = encodeURIComponent(t('legal.support.contactSubject', { version }));
    Linking.openURL(`mailto:${email}?subject=${subject}`).catch(() =>
      showToast({ tone: 'danger', message: t('legal.support.noMailApp', { email }) }),
    );
  }

  return (
    <DocumentScreen name="support">
      {supportEmail ? (
        <ListGroup>
          <ListRow
            hasChevron
            icon="mail-outline"
            title={t('legal.support.contact')}
            subtitle={supportEmail}
            onPress={() => openMailApp(supportEmail)}
          />
        </ListGroup>
      ) : null}
    </DocumentScreen>
  );
}
