import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddRecordAction } from '@/components/record/useAddRecordAction';
import { EmptyState } from '@/components/ui';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

export function NoSpendState({ vehicleId }: { vehicleId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehicles().data ?? [];
  const { addRecordAction, vehiclePicker } = useAddRecordAction(vehicles, vehicleId);
  return (
    <>
      <EmptyState
        icon="bar-chart-outline"
        title={t('statistics.empty.title')}
        message={t('statistics.empty.message')}
        action={addRecordAction}
      />
      {vehiclePicker}
    </>
  );
}
