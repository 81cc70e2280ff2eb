import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { IntegerField } from '@/components/form/IntegerField';
import { Field, ListGroup, OptionRow, Section, SegmentedControl, Text } from '@/components/ui';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import { convertDistance } from '@/domain/distance';
import { DISTANCE_UNITS, type DistanceUnit } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import type { VehicleForm } from '@/hooks/vehicles/useVehicleForm';

interface VehicleOdometerFieldsProps extends Pick<VehicleForm, 'control'> {
  original: VehicleSummary | null;
}

export function VehicleOdometerFields({
  control,
  original,
}: VehicleOdometerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const unit = useController({ control, name: 'unit' }).field;
  const inputUnit = original?.vehicle.unit ?? unit.value;

  return (
    <>
      <FieldRow>
        <IntegerField
          control={control}
          name="currentOdometer"
          label={t('vehicle.form.currentOdometer')}
          suffix={inputUnit}
        />
        <Field label={t('vehicle.form.unit')}>
          <SegmentedControl
            label={t('vehicle.form.unit')}
            options={DISTANCE_UNITS.map((value) => ({ value, label: value }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </Field>
      </FieldRow>
      {original && unit.value !== inputUnit && (
        <UnitChangeOptions control={control} original={original} targetUnit={unit.value} />
      )}
      <Section title={t('vehicle.form.purchaseSection')}>
        <FieldRow>
          <DateField control={control} name="purchaseDate" label={t('vehicle.form.purchaseDate')} />
          <IntegerField
            control={control}
            name="purchaseOdometer"
            label={t('vehicle.form.purchaseOdometer')}
            placeholder={t('common.optional')}
            suffix={inputUnit}
          />
        </FieldRow>
        <Text variant="caption" tone="subtle">
          {t('vehicle.form.purchaseHint')}
        </Text>
      </Section>
    </>
  );
}

interface UnitChangeOptionsProps extends Pick<VehicleForm, 'control'> {
  original: VehicleSummary;
  targetUnit: DistanceUnit;
}

function UnitChangeOptions({
  control,
  original: { vehicle, currentOdometer },
  targetUnit,
}: UnitChangeOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { field } = useController({ control, name: 'unitChangeMode' });
  const resultsByMode = {
    convert: convertDistance(currentOdometer, vehicle.unit, targetUnit),
    relabel: currentOdometer,
  };

  return (
    <ListGroup>
      {(['convert', 'relabel'] as const).map((mode) => (
        <OptionRow
          key={mode}
          title={t(`vehicle.form.unitChange.${mode}`)}
          subtitle={t('vehicle.form.unitChange.example', {
            before: formatDistance(currentOdometer, vehicle.unit),
            after: formatDistance(resultsByMode[mode], targetUnit),
          })}
          isSelected={field.value === mode}
          onPress={() => field.onChange(mode)}
        />
      ))}
    </ListGroup>
  );
}
