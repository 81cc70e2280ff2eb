import type { ReactElement } from 'react';

import { VehicleFormScreen } from '@/components/vehicle/VehicleFormScreen';

export function NewVehiclePage(): ReactElement {
  return <VehicleFormScreen original={null} />;
}
