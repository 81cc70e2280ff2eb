import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, type MenuAction, MenuSheet } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { Stored } from '@/db/syncedRows';
import { saveVehicles } from '@/db/vehicles/vehicleWrites';
import type { CalendarDate, Vehicle } from '@/domain/model';
import { isOwned } from '@/domain/vehicle';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';

/** The header button of Overview, with its sheets. */
export function VehicleMenu({ vehicle }: { vehicle: Stored<Vehicle> }): ReactElement {
  const { t } = useTranslation();
  const showSaveFailure = useSaveFailureToast();
  const currentDate = useCurrentDate();
  const [openSheet, setOpenSheet] = useState<'menu' | 'sold' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const soldDateMutation = useDatabaseMutation((transaction, soldDate: CalendarDate | null) =>
    saveVehicles(transaction, [{ ...vehicle, soldDate }]),
  );

  function saveSoldDate(soldDate: CalendarDate | null): void {
    closeSheet();
    soldDateMutation.mutate(soldDate, {
      onError: showSaveFailure,
    });
  }

  const actions: MenuAction[] = [
    {
      label: t('vehicle.menu.edit'),
      icon: 'create-outline',
      onPress: () => router.push(`/vehicles/${vehicle.id}/edit`),
    },
    {
      label: t('vehicle.menu.parts'),
      icon: 'git-commit-outline',
      onPress: () => router.push(`/vehicles/${vehicle.id}/parts`),
    },
    {
      label: t('export.report.title'),
      icon: 'document-text-outline',
      onPress: () => router.push(`/vehicles/${vehicle.id}/report`),
    },
    isOwned(vehicle)
      ? {
          label: t('vehicle.menu.markSold'),
          icon: 'pricetag-outline',
          onPress: () => setOpenSheet('sold'),
        }
      : {
          label: t('vehicle.menu.markOwned'),
          icon: 'arrow-undo-outline',
          onPress: () => saveSoldDate(null),
        },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={vehicle.name}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'sold'}
        title={t('vehicle.sold.title', { name: vehicle.name })}
        message={t('vehicle.sold.message')}
        confirmLabel={t('vehicle.menu.markSold')}
        onConfirm={() => saveSoldDate(currentDate)}
        onClose={closeSheet}
      />
    </>
  );
}
