import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';

const PAGE_ICONS = {
  support: 'help-buoy-outline',
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
  about: 'information-circle-outline',
  licenses: 'code-slash-outline',
} as const;

export function LegalLinks({ pages }: { pages: (keyof typeof PAGE_ICONS)[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('legal.about.links')}>
      <ListGroup>
        {pages.map((page) => (
          <ListRow
            key={page}
            hasChevron
            title={t(`legal.${page}.title`)}
            icon={PAGE_ICONS[page]}
            onPress={() => router.push(`/${page}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
