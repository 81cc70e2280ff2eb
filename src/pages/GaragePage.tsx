import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, QueryBoundary, Screen } from '@/components/ui';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

export function GaragePage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} leading="logo">
      <QueryBoundary query={useVehicles()}>
        {(vehicles) => (
          <ListGroup>
            {vehicles.map((vehicle) => (
              <ListRow key={vehicle.id} title={vehicle.name} />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Screen>
  );
}
