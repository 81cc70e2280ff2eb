import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, QueryBoundary } from '@/components/ui';
import { VehicleFormScreen } from '@/components/vehicle/VehicleFormScreen';
import type { VehicleSummary } from '@/db/vehicles/vehicleQueries';
import { useVehicleSummary } from '@/hooks/vehicles/useVehicles';

import { NotFoundPage } from './NotFoundPage';

export function EditVehiclePage(): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const query = useVehicleSummary(vehicleId);
  // The form keeps the vehicle that it was opened on, whatever is saved or synced meanwhile.
  const [original, setOriginal] = useState<VehicleSummary | null>(null);
  if (original === null && query.data) setOriginal(query.data);

  if (original) return <VehicleFormScreen original={original} />;
  if (query.data === null) return <NotFoundPage />;
  return (
    <FormScreen title={t('vehicle.form.editTitle')}>
      <QueryBoundary query={query} />
    </FormScreen>
  );
}
