import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('import.settings.section')}>
      <ListGroup>
        <ListRow
          hasChevron
          icon="download-outline"
          title={t('import.settings.title')}
          subtitle={t('import.settings.subtitle')}
          onPress={() => router.push('/import')}
        />
        <ListRow
          hasChevron
          icon="share-outline"
          title={t('export.settings.title')}
          subtitle={t('export.settings.subtitle')}
          onPress={() => router.push('/export')}
        />
      </ListGroup>
    </Section>
  );
}
