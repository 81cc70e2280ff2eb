import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { deleteVehicles } from '@/db/vehicles/vehicleWrites';
import type { Vehicle } from '@/domain/model';
import { useFormSave } from '@/hooks/form/useFormSave';

interface DeleteVehicleButtonProps {
  vehicle: Vehicle;
  onDeleted: () => void;
}

export function DeleteVehicleButton({
  vehicle,
  onDeleted,
}: DeleteVehicleButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useFormSave({
    write: deleteVehicles,
    onSaved() {
      setIsConfirming(false);
      onDeleted();
    },
  });

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('vehicle.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('vehicle.delete.title', { name: vehicle.name })}
        message={t('vehicle.delete.message')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isSaving}
        error={deletion.error ? t('common.saveFailed') : undefined}
        onConfirm={() => deletion.save([vehicle.id])}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
