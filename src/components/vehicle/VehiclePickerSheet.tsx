import type { ReactElement, ReactNode } from 'react';

import { OptionSheet } from '@/components/ui';
import type { Vehicle } from '@/domain/model';
import { describeVehicle } from '@/domain/vehicle';

interface VehiclePickerSheetProps {
  isVisible: boolean;
  title: string;
  vehicles: Vehicle[];
  selectedId?: string;
  onSelect: (vehicleId: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function VehiclePickerSheet({
  vehicles,
  selectedId,
  ...sheetProps
}: VehiclePickerSheetProps): ReactElement {
  const options = vehicles.map((vehicle) => ({
    value: vehicle.id,
    label: vehicle.name,
    description: describeVehicle(vehicle),
    icon: 'car-sport-outline' as const,
  }));
  return <OptionSheet options={options} value={selectedId} {...sheetProps} />;
}
