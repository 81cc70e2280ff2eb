import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/form/FormTextField';
import { IntegerField } from '@/components/form/IntegerField';
import { BottomSheet, Button } from '@/components/ui';
import { MAX_VEHICLE_NAME_LENGTH } from '@/domain/limits';
import type { Vehicle } from '@/domain/model';
import { useFieldSchemas } from '@/hooks/form/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import type { VehicleChoice } from '@/services/import/plan/planTypes';

interface NewVehicleFormProps {
  vehicle: Vehicle;
  onChange: (choice: VehicleChoice) => void;
  onClose: () => void;
}

function NewVehicleForm({ vehicle, onChange, onClose }: NewVehicleFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  const schemas = useFieldSchemas();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ name: schemas.text(MAX_VEHICLE_NAME_LENGTH), purchaseOdometer: schemas.odometer }),
    ),
    defaultValues: {
      name: vehicle.name,
      purchaseOdometer: formatInteger(vehicle.purchaseOdometer),
    },
  });
  const submit = handleSubmit(({ name, purchaseOdometer }) => {
    // An untouched odometer keeps following the rows that are selected.
    onChange(purchaseOdometer === vehicle.purchaseOdometer ? { name } : { name, purchaseOdometer });
    onClose();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('vehicle.form.name')}
        selectTextOnFocus
      />
      <IntegerField
        control={control}
        name="purchaseOdometer"
        label={t('vehicle.form.purchaseOdometer')}
        hint={t('import.vehicles.purchaseHint')}
        suffix={vehicle.unit}
      />
      <Button label={t('common.done')} onPress={() => void submit()} />
    </>
  );
}

export function NewVehicleSheet({
  isVisible,
  ...props
}: NewVehicleFormProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={t('import.vehicles.new')} onClose={props.onClose}>
      <NewVehicleForm {...props} />
    </BottomSheet>
  );
}
