import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyGarage } from '@/components/garage/EmptyGarage';
import { VehicleList } from '@/components/garage/VehicleList';
import { StaleOdometerPrompt } from '@/components/health/StaleOdometerPrompt';
import { NotificationBell } from '@/components/reminders/NotificationBell';
import { RestoreBoundary } from '@/components/sync/RestoreBoundary';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { type Action, IconButton, QueryBoundary, Screen } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicle/VehiclePickerSheet';
import { useVehicleHealthSummaries } from '@/hooks/health/useVehicleHealth';

function openRecordForm(vehicleId: string): void {
  router.push({ pathname: '/records/new', params: { vehicleId } });
}

export function GaragePage(): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleHealthSummaries();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const vehicles = query.data?.map((summary) => summary.vehicle) ?? [];
  const ownedVehicles = vehicles.filter((vehicle) => vehicle.soldDate === null);
  const [firstVehicle] = ownedVehicles;

  const addRecordAction: Action | undefined = firstVehicle && {
    label: t('record.add'),
    icon: 'add',
    onPress: () =>
      ownedVehicles.length === 1 ? openRecordForm(firstVehicle.id) : setIsPickerVisible(true),
  };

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
      <VehiclePickerSheet
        isVisible={isPickerVisible}
        title={t('garage.chooseVehicle')}
        vehicles={ownedVehicles}
        onSelect={openRecordForm}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
