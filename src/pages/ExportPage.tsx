import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportOptions } from '@/components/export/ExportOptions';
import { EmptyState, QueryBoundary, Screen } from '@/components/ui';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

export function ExportPage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicles();
  return (
    <Screen title={t('export.title')}>
      <QueryBoundary query={query}>
        {(vehicles) =>
          vehicles.length > 0 ? (
            <ExportOptions vehicles={vehicles} />
          ) : (
            <EmptyState
              icon="share-outline"
              title={t('export.empty.title')}
              message={t('export.empty.message')}
              action={{
                label: t('export.empty.action'),
                icon: 'add',
                onPress: () => router.push('/vehicles/new'),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
