import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NeedsAttention } from '@/components/health/NeedsAttention';
import { openRecordForm } from '@/components/record/recordNavigation';
import { Notice, QueryBoundary, Screen } from '@/components/ui';
import { CostCard } from '@/components/vehicle/CostCard';
import { RecentRecords } from '@/components/vehicle/RecentRecords';
import { type Shortcut, ShortcutRow } from '@/components/vehicle/ShortcutRow';
import { VehicleMenu } from '@/components/vehicle/VehicleMenu';
import { VehicleSwitcher } from '@/components/vehicle/VehicleSwitcher';
import { useFormatter } from '@/hooks/useFormatter';
import { useVehicleOverview } from '@/hooks/vehicles/useVehicles';

import { NotFoundPage } from './NotFoundPage';

const SHORTCUT_ICONS = {
  history: 'time-outline',
  health: 'pulse-outline',
  statistics: 'stats-chart-outline',
  analytics: 'trending-up-outline',
} as const;

export function OverviewPage(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const query = useVehicleOverview(vehicleId);
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  if (query.data === null) return <NotFoundPage />;

  const vehicle = query.data?.summary.vehicle;
  const shortcuts = (['history', 'health', 'statistics', 'analytics'] as const).map(
    (screen): Shortcut => ({
      label: t(`vehicle.overview.${screen}`),
      icon: SHORTCUT_ICONS[screen],
      href: `/vehicles/${vehicleId}/${screen}`,
    }),
  );

  return (
    <Screen
      title={vehicle?.name ?? t('vehicle.overview.title')}
      titleHint={t('vehicle.overview.switchVehicle')}
      onTitlePress={() => setIsSwitcherVisible(true)}
      actions={vehicle && <VehicleMenu vehicle={vehicle} />}
      floatingAction={{
        label: t('record.add'),
        icon: 'add',
        onPress: () => openRecordForm(vehicleId),
      }}
    >
      {vehicle?.soldDate && (
        <Notice
          icon="pricetag-outline"
          title={t('vehicle.soldOn', { date: formatDate(vehicle.soldDate) })}
          message={t('vehicle.sold.notice')}
        />
      )}
      <QueryBoundary query={query}>
        {(overview) =>
          overview && (
            <>
              <CostCard
                summary={overview.summary}
                rateSinceLoggingBegan={overview.rateSinceLoggingBegan}
              />
              <ShortcutRow shortcuts={shortcuts} />
              <NeedsAttention summary={overview.summary} />
              <RecentRecords vehicleId={vehicleId} views={overview.recentRecords} />
            </>
          )
        }
      </QueryBoundary>
      <VehicleSwitcher
        isVisible={isSwitcherVisible}
        vehicleId={vehicleId}
        onClose={() => setIsSwitcherVisible(false)}
      />
    </Screen>
  );
}
