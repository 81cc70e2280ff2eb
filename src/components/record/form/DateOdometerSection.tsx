import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { IntegerField } from '@/components/form/IntegerField';
import { Chip, ChipGroup } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import { countDaysBetween } from '@/domain/calendarDate';
import { useFieldSchemas } from '@/hooks/form/useFieldSchemas';
import { formatAutomaticOdometer } from '@/hooks/records/recordFormValues';
import { useOdometerEstimate } from '@/hooks/records/useOdometerEstimate';
import type { RecordSectionProps } from '@/hooks/records/useRecordForm';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

export const DateOdometerSection = memo(function DateOdometerSection({
  form,
  session,
}: RecordSectionProps): ReactElement {
  const { control, setValue } = form;
  const { vehicle, currentOdometerDate } = session;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { pastDate } = useFieldSchemas();
  const [dateText, odometerText, isAutomatic] = useWatch({
    control,
    name: ['date', 'odometer', 'isOdometerAutomatic'],
  });

  const date = pastDate.safeParse(dateText).data;
  const isBlank = odometerText.trim() === '';
  const estimateDate = date !== undefined && date < currentDate && isBlank ? date : null;
  const estimate = useOdometerEstimate(vehicle.id, estimateDate, session.recordId);

  function updateAutomaticOdometer(text: string): void {
    const nextDate = pastDate.safeParse(text).data;
    if (!isAutomatic || nextDate === undefined) return;
    const context = { source: session, formatter, currentDate };
    setValue('odometer', formatAutomaticOdometer(nextDate, context));
  }

  function acceptEstimate(value: number): void {
    setValue('odometer', formatter.formatInteger(value));
    setValue('isOdometerAutomatic', false);
  }

  function getOdometerHint(): string | undefined {
    if (isBlank) return t('record.form.odometerOptional');
    if (!isAutomatic || currentOdometerDate === null) return undefined;
    const count = countDaysBetween(currentOdometerDate, currentDate);
    return count > 0
      ? t('record.form.odometerAge', formatter.getCountValues(count))
      : t('record.form.odometerToday');
  }

  return (
    <View style={styles.section}>
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label={t('record.field.date')}
          onChangeText={updateAutomaticOdometer}
        />
        <IntegerField
          control={control}
          name="odometer"
          label={t('odometer.label')}
          suffix={vehicle.unit}
          hint={getOdometerHint()}
          autoFocus={session.preset !== null && !session.isFollowUp}
          onChangeText={() => setValue('isOdometerAutomatic', false)}
        />
      </FieldRow>
      {estimate !== null && (
        <ChipGroup>
          <Chip
            icon="speedometer-outline"
            label={t('record.form.useEstimate', {
              odometer: formatter.formatDistance(estimate, vehicle.unit),
            })}
            onPress={() => acceptEstimate(estimate)}
          />
        </ChipGroup>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
