import { uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { listStaleOdometerItems } from '@/domain/dueItems';
import { getItemName } from '@/i18n/healthPhrases';

interface StaleOdometerPromptProps {
  summaries: VehicleHealthSummary[];
}

/** One prompt for all `summaries`. Renders nothing unless an item has probably become due. */
export function StaleOdometerPrompt({ summaries }: StaleOdometerPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const staleItems = listStaleOdometerItems(summaries, useCurrentDate());
  const [worst] = staleItems;
  if (worst === undefined) return null;

  const count = uniqBy(staleItems, ({ vehicle }) => vehicle.id).length;
  const names = { vehicleName: worst.vehicle.name, itemName: getItemName(worst.item, t) };
  return (
    <Notice
      icon="speedometer-outline"
      title={t('health.staleOdometer.title', { count })}
      message={t('health.staleOdometer.message', { count, ...names })}
      action={{
        label: t('health.staleOdometer.action', { count }),
        onPress: () =>
          router.push(count === 1 ? `/vehicles/${worst.vehicle.id}/odometer` : '/odometers'),
      }}
    />
  );
}
