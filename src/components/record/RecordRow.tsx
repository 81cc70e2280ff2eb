import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ListRow } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { RecordView } from '@/db/records/recordQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { formatRecordTitle } from '@/i18n/recordPhrases';
import { spacing } from '@/theme';

import { CATEGORY_ICONS } from './categoryIcons';

interface RecordRowProps {
  view: RecordView;
  /** Shows the vehicle's name instead of the odometer, in a list of several vehicles. */
  showsVehicle?: boolean;
  /** Omits the year, for a row below a month heading. */
  isYearHidden?: boolean;
}

/** A row for a `ListGroup`. It opens Record Detail. */
export const RecordRow = memo(function RecordRow({
  view,
  showsVehicle,
  isYearHidden,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { record, unit, vehicleName } = view;

  const date = isYearHidden
    ? formatter.formatDayAndMonth(record.date)
    : formatter.formatShortDate(record.date, currentDate);
  const odometer =
    record.odometer === null ? null : formatter.formatDistance(record.odometer, unit);
  const context = showsVehicle ? vehicleName : odometer;
  const amount = formatter.formatMoney(record.totalMinor);

  return (
    <ListRow
      icon={CATEGORY_ICONS[record.category]}
      iconTone={record.isPaidByPreviousOwner ? 'subtle' : 'primary'}
      title={formatRecordTitle(t, view)}
      titleLineCount={2}
      subtitle={context === null ? date : `${date} · ${context}`}
      marker={view.hasPhotos ? { icon: 'image-outline', label: t('photos.marker') } : undefined}
      {...(record.isPaidByPreviousOwner ? { detail: amount } : { value: amount })}
      onPress={() => router.push(`/records/${record.id}`)}
    >
      {record.isPaidByPreviousOwner && (
        <Badge label={t('record.previousOwner')} style={styles.badge} />
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
