import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  PagedRows,
  Section,
  Stat,
  StatRow,
} from '@/components/ui';
import { useCurrency } from '@/hooks/useCurrency';
import { useFormatter } from '@/hooks/useFormatter';
import type { ArchivePlan } from '@/services/export/archive/planArchiveImport';
import { spacing } from '@/theme';

import { FileHeading, ImportTotal, SummaryNote } from './SummaryParts';

interface ArchivePreviewProps {
  plan: ArchivePlan;
  hasAdditions: boolean;
}

function ArchiveSummary({ plan, hasAdditions }: ArchivePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatDateTime, getCountValues } = useFormatter();
  const { archive, addedCounts } = plan;
  const notes = [
    { key: 'deleted', icon: 'arrow-undo-outline', count: plan.deletedCount },
    { key: 'different', icon: 'shield-checkmark-outline', count: plan.differentCount },
    { key: 'missingPhotos', icon: 'image-outline', count: archive.missingPhotoIds.size },
  ] as const;

  return (
    <Card>
      <FileHeading fileName={archive.fileName} formatName={t('export.archive.title')} />
      {hasAdditions ? (
        <>
          <ImportTotal
            plan={plan}
            currency={plan.adoptsCurrency ? archive.manifest.currency : undefined}
          />
          <StatRow>
            <Stat label={t('export.records')} value={formatInteger(addedCounts.serviceRecord)} />
            <Stat
              label={t('import.preview.readings')}
              value={formatInteger(addedCounts.odometerReading)}
            />
            <Stat
              label={t('export.archiveImport.photos')}
              value={formatInteger(addedCounts.photo)}
            />
          </StatRow>
        </>
      ) : (
        <EmptyState
          isCompact
          icon="file-tray-outline"
          title={t('import.nothing.title')}
          message={t('export.archiveImport.nothingNew')}
        />
      )}
      <SummaryNote
        icon="time-outline"
        text={t('export.archiveImport.exportedAt', {
          date: formatDateTime(archive.manifest.exportedAt),
        })}
      />
      {notes
        .filter(({ count }) => count > 0)
        .map(({ key, icon, count }) => (
          <SummaryNote
            key={key}
            icon={icon}
            text={t(`export.archiveImport.${key}`, getCountValues(count))}
          />
        ))}
    </Card>
  );
}

export function ArchivePreview({ plan, hasAdditions }: ArchivePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { getCountValues } = useFormatter();
  const currency = useCurrency();
  const archiveCurrency = plan.archive.manifest.currency;
  const currencyMessage = plan.adoptsCurrency
    ? t('export.archiveImport.adoptsCurrency', { currency: archiveCurrency })
    : t('import.preview.foreignCurrency', { currencies: archiveCurrency, currency });

  return (
    <View style={styles.sections}>
      <ArchiveSummary plan={plan} hasAdditions={hasAdditions} />
      {hasAdditions && archiveCurrency !== currency && <Notice message={currencyMessage} />}
      {hasAdditions && (
        <Section title={t('import.vehicles.section', { count: plan.vehicles.length })}>
          <PagedRows items={plan.vehicles}>
            {(vehicles) => (
              <ListGroup>
                {vehicles.map(({ id, name, isNew, addedRecordCount }) => (
                  <ListRow
                    key={id}
                    icon="car-sport-outline"
                    title={name}
                    subtitle={[
                      t(isNew ? 'import.vehicles.new' : 'import.vehicles.existing'),
                      t('import.counts.records', getCountValues(addedRecordCount)),
                    ].join(' · ')}
                  />
                ))}
              </ListGroup>
            )}
          </PagedRows>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
