import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OdometerWarningSheet } from '@/components/form/OdometerWarningSheet';
import { Button, FormScreen, Notice, useDiscardConfirmation } from '@/components/ui';
import { HigherEntryError } from '@/db/odometer/currentOdometer';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { useVehicleForm, useVehicleSave } from '@/hooks/vehicles/useVehicleForm';

import { DeleteVehicleButton } from './DeleteVehicleButton';
import { VehicleIdentityFields } from './VehicleIdentityFields';
import { VehicleOdometerFields } from './VehicleOdometerFields';

/** `original` is the vehicle to edit, or null for a new one. */
export function VehicleFormScreen({ original }: { original: VehicleSummary | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const { control, formState, getValues, handleSubmit } = useVehicleForm(original);
  const { discardSheet, leaveForm } = useDiscardConfirmation(formState.isDirty);
  const formSave = useVehicleSave(original, (vehicleId) =>
    original ? leaveForm() : leaveForm(() => router.replace(`/vehicles/${vehicleId}`)),
  );
  const inputUnit = original?.vehicle.unit ?? getValues('unit');

  function describeError(error: unknown): string {
    if (!(error instanceof HigherEntryError)) return t('common.saveFailed');
    return t(`vehicle.form.higherEntry.${error.source}`, {
      date: formatDate(error.entry.date),
      value: formatDistance(error.entry.value, inputUnit),
    });
  }

  return (
    <FormScreen
      title={original ? t('vehicle.form.editTitle') : t('vehicle.form.newTitle')}
      footer={
        <>
          {formSave.error !== null && (
            <Notice tone="danger" message={describeError(formSave.error)} />
          )}
          <Button
            label={t('vehicle.form.save')}
            isLoading={formSave.isSaving}
            onPress={() => handleSubmit(formSave.save)()}
          />
        </>
      }
    >
      <VehicleIdentityFields control={control} />
      <VehicleOdometerFields control={control} original={original} />
      {original && (
        <DeleteVehicleButton
          vehicle={original.vehicle}
          onDeleted={() => leaveForm(() => router.dismissTo('/'))}
        />
      )}
      <OdometerWarningSheet
        warning={formSave.warning}
        unit={inputUnit}
        onConfirm={formSave.confirmWarning}
        onClose={formSave.dismissWarning}
      />
      {discardSheet}
    </FormScreen>
  );
}
