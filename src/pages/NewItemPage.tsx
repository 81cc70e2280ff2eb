import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomItemForm } from '@/components/health/CustomItemForm';
import { QueryBoundary, Screen } from '@/components/ui';
import { useVehicleHealthSummary } from '@/hooks/health/useVehicleHealth';

import { NotFoundPage } from './NotFoundPage';

export function NewItemPage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummary(useLocalSearchParams<{ vehicleId: string }>().vehicleId);
  if (query.data === null) return <NotFoundPage />;
  if (query.data !== undefined) return <CustomItemForm summary={query.data} />;

  return (
    <Screen leading="close" title={t('health.custom.newTitle')}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
