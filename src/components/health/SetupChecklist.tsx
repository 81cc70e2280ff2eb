import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, closeScreen, ListGroup, ListRow, Section, Text } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { hasInterval, type ItemHealth } from '@/domain/itemHealth';
import { isStandardItemKey } from '@/domain/model';
import { compareChecklistOrder, listSetupItems } from '@/domain/vehicleHealth';
import { getItemName } from '@/i18n/healthPhrases';

import { getItemIcon } from './healthAppearance';
import { HealthItemRow } from './HealthItemRow';
import { SetupButtons } from './SetupButtons';
import { useSetupSheet } from './useSetupSheet';

/** Keeps the checklist order, so that no row moves when an item gets its status. */
export function SetupChecklist({ summary }: { summary: VehicleHealthSummary }): ReactElement {
  const { t } = useTranslation();
  const { vehicle, health } = summary;
  const { openSetup, setupSheet } = useSetupSheet(vehicle);
  const pendingItems = listSetupItems(health);
  const items = health.items
    .filter((item) => isStandardItemKey(item.key) && hasInterval(item))
    .sort(compareChecklistOrder);

  function renderItem(item: ItemHealth): ReactElement {
    return item.lastService === null ? (
      <ListRow
        key={item.id}
        title={getItemName(item, t)}
        icon={getItemIcon(item.key)}
        iconTone="subtle"
      >
        <SetupButtons item={item} openSetup={openSetup} />
      </ListRow>
    ) : (
      <HealthItemRow key={item.id} item={item} unit={vehicle.unit} usage={null} />
    );
  }

  return (
    <>
      <Text tone="subtle">{t('health.setup.introduction')}</Text>
      {pendingItems.length > 0 && (
        <ListGroup>
          <ListRow
            title={t('health.setup.boughtNew')}
            subtitle={t('health.setup.boughtNewHint')}
            icon="sparkles-outline"
            hasChevron
            onPress={() => openSetup('bought_new', pendingItems)}
          />
        </ListGroup>
      )}
      <Section
        title={t('health.setup.section')}
        detail={t('health.score.knownCount', {
          knownCount: health.knownCount,
          applicableCount: health.applicableCount,
        })}
      >
        <ListGroup>{items.map(renderItem)}</ListGroup>
      </Section>
      <Button
        label={t('common.done')}
        variant={pendingItems.length === 0 ? 'primary' : 'secondary'}
        onPress={() => closeScreen()}
      />
      {setupSheet}
    </>
  );
}
