import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, IconTile, Stat, StatRow, Text } from '@/components/ui';
import type { RecordView } from '@/db/records/recordQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { formatRecordTitle } from '@/i18n/recordPhrases';
import { spacing } from '@/theme';

import { CATEGORY_ICONS } from './categoryIcons';

export function RecordSummaryCard({ view }: { view: RecordView }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatMoney } = useFormatter();
  const { record, unit } = view;
  const title = formatRecordTitle(t, view);
  const categoryName = t(`record.category.${record.category}`);

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={CATEGORY_ICONS[record.category]} size={48} />
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {title !== categoryName && (
            <Text variant="secondary" tone="subtle">
              {categoryName}
            </Text>
          )}
        </View>
      </View>
      <Stat size="lead" label={t('record.field.total')} value={formatMoney(record.totalMinor)} />
      <Divider />
      <StatRow>
        <Stat label={t('record.field.date')} value={formatDate(record.date)} />
        <Stat
          label={t('odometer.label')}
          value={
            record.odometer === null
              ? t('record.detail.odometerUnknown')
              : formatDistance(record.odometer, unit)
          }
        />
      </StatRow>
      {record.vendor !== null && <Stat label={t('record.field.vendor')} value={record.vendor} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
