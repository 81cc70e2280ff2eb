import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicle/VehiclePickerSheet';
import { isOwned } from '@/domain/garage';
import type { Vehicle } from '@/domain/model';

interface AddRecordAction {
  /** Undefined when there is no vehicle to add a record to. */
  addRecordAction: Action | undefined;
  /** The screen must render this. */
  vehiclePicker: ReactElement;
}

function openRecordForm(vehicleId: string): void {
  router.push({ pathname: '/records/new', params: { vehicleId } });
}

/** Opens the record form for `vehicleId`, or else for one of the unsold `vehicles`. */
export function useAddRecordAction(vehicles: Vehicle[], vehicleId?: string): AddRecordAction {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const ownedVehicles = vehicles.filter((vehicle) => isOwned({ vehicle }));
  const firstId = vehicleId ?? ownedVehicles[0]?.id;
  const hasChoice = vehicleId === undefined && ownedVehicles.length > 1;

  return {
    addRecordAction:
      firstId === undefined
        ? undefined
        : {
            label: t('record.add'),
            icon: 'add',
            onPress: () => (hasChoice ? setIsPickerVisible(true) : openRecordForm(firstId)),
          },
    vehiclePicker: (
      <VehiclePickerSheet
        isVisible={isPickerVisible}
        title={t('garage.chooseVehicle')}
        vehicles={ownedVehicles}
        onSelect={openRecordForm}
        onClose={() => setIsPickerVisible(false)}
      />
    ),
  };
}
