import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, PagedRows, Text } from '@/components/ui';

import { ImportStep } from './ImportStep';

interface ZipEntryStepProps {
  entryNames: string[];
  onSelect: (entryName: string) => void;
  onBack: () => void;
}

export function ZipEntryStep({ entryNames, onSelect, onBack }: ZipEntryStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportStep title={t('import.zip.title')} onBack={onBack}>
      <Text tone="subtle">{t('import.zip.message')}</Text>
      <PagedRows items={entryNames}>
        {(visibleNames) => (
          <ListGroup>
            {visibleNames.map((name) => (
              <ListRow
                key={name}
                hasChevron
                icon="document-text-outline"
                title={name}
                onPress={() => onSelect(name)}
              />
            ))}
          </ListGroup>
        )}
      </PagedRows>
    </ImportStep>
  );
}
