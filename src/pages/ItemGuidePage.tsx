import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemGuide } from '@/components/health/ItemGuide';
import { closeScreen, ConfirmSheet, QueryBoundary, Screen } from '@/components/ui';
import { deleteHealthItems } from '@/db/health/healthItemWrites';
import { isItemApplicable } from '@/domain/vehicleHealth';
import { useVehicleHealthSummary } from '@/hooks/health/useVehicleHealth';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { getItemName } from '@/i18n/healthPhrases';

import { NotFoundPage } from './NotFoundPage';

export function ItemGuidePage(): ReactElement {
  const { t } = useTranslation();
  const { vehicleId, itemKey } = useLocalSearchParams<{ vehicleId: string; itemKey: string }>();
  const query = useVehicleHealthSummary(vehicleId);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const deletion = useDatabaseMutation(deleteHealthItems);

  // Runs after the guide has unmounted, so that its unsaved input does not block the navigation.
  useEffect(() => {
    if (deletion.isSuccess) closeScreen();
  }, [deletion.isSuccess]);

  const summary = query.data;
  const item = summary?.storedItems.find(({ key }) => key === itemKey);
  if (summary === undefined || query.isError || deletion.isSuccess) {
    return (
      <Screen title={t('health.page.title')}>
        <QueryBoundary query={query} />
      </Screen>
    );
  }
  if (!summary || !item || !isItemApplicable(item.key, summary.vehicle.powertrain)) {
    return <NotFoundPage />;
  }

  return (
    <>
      <ItemGuide
        key={item.id}
        summary={summary}
        item={item}
        onDelete={() => setIsDeleteVisible(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isDeleteVisible}
        title={t('health.custom.deleteTitle', { name: getItemName(item, t) })}
        message={t('health.custom.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.isError ? t('common.saveFailed') : undefined}
        onConfirm={() => deletion.mutate([item.id])}
        onClose={() => setIsDeleteVisible(false)}
      />
    </>
  );
}
