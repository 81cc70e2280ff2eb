import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';
import type { ImportFormat } from '@/services/import/formats/sourceFormat';

import { RecentImports } from './RecentImports';

const FORMATS: ImportFormat[] = [
  'spreadsheet',
  'acar',
  'drivvo',
  'fuelio',
  'fuellyApp',
  'fuellyWeb',
  'lubeLogger',
  'roadTrip',
  'odoledger',
];

interface ImportStartProps {
  hasPickerFailed: boolean;
  onPickFile: () => void;
}

export function ImportStart({ hasPickerFailed, onPickFile }: ImportStartProps): ReactElement {
  const { t } = useTranslation();
  const { describeLimits } = useImportPhrases();
  return (
    <Screen title={t('import.title')}>
      <Card>
        <EmptyState
          isCompact
          icon="download-outline"
          title={t('import.start.title')}
          message={t('import.start.message')}
        />
        <Button label={t('import.chooseFile')} icon="folder-open-outline" onPress={onPickFile} />
        <Text variant="caption" tone="subtle" align="center">
          {describeLimits()}
        </Text>
      </Card>
      {hasPickerFailed && <Notice tone="danger" message={t('import.start.pickerFailed')} />}
      <RecentImports />
      <Section title={t('import.start.sources')}>
        <ListGroup>
          {FORMATS.map((format) => (
            <ListRow
              key={format}
              title={t(`import.formats.${format}`)}
              subtitle={t(`import.exportHints.${format}`)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
