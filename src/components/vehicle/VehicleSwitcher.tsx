import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { isOwned } from '@/domain/vehicle';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

import { VehiclePickerSheet } from './VehiclePickerSheet';

interface VehicleSwitcherProps {
  isVisible: boolean;
  vehicleId: string;
  onClose: () => void;
}

/** Replaces the `vehicleId` parameter of the current route. */
export function VehicleSwitcher({
  isVisible,
  vehicleId,
  onClose,
}: VehicleSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehicles().data ?? [];

  function openVehicleForm(): void {
    onClose();
    router.push('/vehicles/new');
  }

  return (
    <VehiclePickerSheet
      isVisible={isVisible}
      title={t('vehicle.overview.switchVehicle')}
      vehicles={vehicles.filter((vehicle) => isOwned(vehicle) || vehicle.id === vehicleId)}
      selectedId={vehicleId}
      onSelect={(selectedId) => router.setParams({ vehicleId: selectedId })}
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon="add"
        label={t('garage.addVehicle')}
        onPress={openVehicleForm}
      />
    </VehiclePickerSheet>
  );
}
