import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutRow } from '@/components/vehicle/ShortcutRow';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { listDueItems } from '@/domain/dueItems';

/** Leads to the screens that cover all vehicles. */
export function GarageShortcuts({
  summaries,
}: {
  summaries: VehicleHealthSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const count = listDueItems(summaries).length;
  return (
    <ShortcutRow
      shortcuts={[
        {
          label: count > 0 ? t('garage.shortcuts.dueCount', { count }) : t('garage.shortcuts.due'),
          icon: 'alarm-outline',
          href: '/due',
        },
        { label: t('garage.shortcuts.odometers'), icon: 'speedometer-outline', href: '/odometers' },
        {
          label: t('garage.shortcuts.statistics'),
          icon: 'stats-chart-outline',
          href: '/statistics',
        },
        { label: t('garage.shortcuts.compare'), icon: 'git-compare-outline', href: '/compare' },
      ]}
    />
  );
}
