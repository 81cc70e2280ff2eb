import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicle/VehiclePickerSheet';
import type { Vehicle } from '@/domain/model';
import { isOwned } from '@/domain/vehicle';

import { openRecordForm } from './recordNavigation';

interface AddRecordAction {
  /** Undefined when there is no vehicle to add a record to. */
  addRecordAction: Action | undefined;
  /** The screen must render this. */
  vehiclePicker: ReactElement;
}

/** Opens the record form for `vehicleId`, or else for one of the unsold `vehicles`. */
export function useAddRecordAction(vehicles: Vehicle[], vehicleId?: string): AddRecordAction {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const ownedVehicles = vehicles.filter(isOwned);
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
