import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyGarage } from '@/components/garage/EmptyGarage';
import { VehicleList } from '@/components/garage/VehicleList';
import { StaleOdometerPrompt } from '@/components/health/StaleOdometerPrompt';
import { useAddRecordAction } from '@/components/record/useAddRecordAction';
import { NotificationBell } from '@/components/reminders/NotificationBell';
import { RestoreBoundary } from '@/components/sync/RestoreBoundary';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { IconButton, QueryBoundary, Screen } from '@/components/ui';
import { useVehicleHealthSummaries } from '@/hooks/health/useVehicleHealth';

export function GaragePage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummaries();
  const vehicles = query.data?.map((summary) => summary.vehicle) ?? [];
  const { addRecordAction, vehiclePicker } = useAddRecordAction(vehicles);

  return (
    <Screen
      title={t('garage.title')}
      leading="logo"
      isScrollable={vehicles.length === 0}
      floatingAction={addRecordAction}
      actions={
        <>
          {vehicles.length > 1 && (
            <IconButton
              icon="time-outline"
              label={t('garage.allRecords')}
              onPress={() => router.push('/history')}
            />
          )}
          <NotificationBell />
          <IconButton
            icon="settings-outline"
            label={t('garage.settings')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      <QueryBoundary query={query}>
        {(summaries) =>
          summaries.length === 0 ? (
            <RestoreBoundary isReloading={query.isFetching}>
              <SyncNotice />
              <EmptyGarage />
            </RestoreBoundary>
          ) : (
            <VehicleList
              summaries={summaries}
              notices={
                <>
                  <SyncNotice />
                  <StaleOdometerPrompt summaries={summaries} />
                </>
              }
            />
          )
        }
      </QueryBoundary>
      {vehiclePicker}
    </Screen>
  );
}
