import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { FormTextField } from '@/components/form/FormTextField';
import { IntegerField } from '@/components/form/IntegerField';
import { Field, SegmentedControl } from '@/components/ui';
import { HYBRID_FUELS, POWERTRAINS } from '@/domain/model';
import type { VehicleForm } from '@/hooks/vehicles/useVehicleForm';

export function VehicleIdentityFields({ control }: Pick<VehicleForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const powertrain = useController({ control, name: 'powertrain' }).field;
  const hybridFuel = useController({ control, name: 'hybridFuel' });
  const optionalField = { control, placeholder: t('common.optional'), autoCorrect: false };

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('vehicle.form.name')}
        placeholder={t('vehicle.form.namePlaceholder')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormTextField
          {...optionalField}
          name="make"
          label={t('vehicle.form.make')}
          autoCapitalize="words"
        />
        <FormTextField
          {...optionalField}
          name="model"
          label={t('vehicle.form.model')}
          autoCapitalize="words"
        />
      </FieldRow>
      <FieldRow>
        <IntegerField {...optionalField} name="year" label={t('vehicle.form.year')} />
        <FormTextField
          {...optionalField}
          name="plate"
          label={t('vehicle.form.plate')}
          autoCapitalize="characters"
        />
      </FieldRow>
      <Field label={t('vehicle.form.powertrain')}>
        <SegmentedControl
          label={t('vehicle.form.powertrain')}
          options={POWERTRAINS.map((value) => ({ value, label: t(`vehicle.powertrain.${value}`) }))}
          value={powertrain.value}
          onChange={powertrain.onChange}
        />
      </Field>
      {powertrain.value === 'hybrid' && (
        <Field label={t('vehicle.form.hybridFuel')} error={hybridFuel.fieldState.error?.message}>
          <SegmentedControl
            label={t('vehicle.form.hybridFuel')}
            options={HYBRID_FUELS.map((value) => ({
              value,
              label: t(`vehicle.powertrain.${value}`),
            }))}
            value={hybridFuel.field.value}
            onChange={hybridFuel.field.onChange}
          />
        </Field>
      )}
    </>
  );
}
