import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, closeScreen, ListGroup, ListRow, Section, Text } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import { hasInterval, type ItemHealth } from '@/domain/itemHealth';
import { isStandardItemKey } from '@/domain/model';
import { compareChecklistOrder, listSetupItems } from '@/domain/vehicleHealth';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { getItemName } from '@/i18n/healthPhrases';

import { getItemIcon, STATUS_TONES } from './healthAppearance';
import { SetupButtons } from './SetupButtons';
import { StatusBadge } from './StatusBadge';
import { useSetupSheet } from './useSetupSheet';

/** Keeps the checklist order, so that no row moves when an item gets its status. */
export function SetupChecklist({ summary }: { summary: VehicleHealthSummary }): ReactElement {
  const { t } = useTranslation();
  const phrases = useHealthPhrases();
  const { vehicle, health } = summary;
  const { openSetup, setupSheet } = useSetupSheet(vehicle);
  const pendingItems = listSetupItems(health);
  const items = health.items
    .filter((item) => isStandardItemKey(item.key) && hasInterval(item))
    .sort(compareChecklistOrder);

  function renderItem(item: ItemHealth): ReactElement {
    const { lastService, status } = item;
    const rowProps = {
      title: getItemName(item, t),
      icon: getItemIcon(item.key),
      iconTone: STATUS_TONES[status],
    };
    return lastService === null ? (
      <ListRow key={item.id} {...rowProps}>
        <SetupButtons item={item} openSetup={openSetup} />
      </ListRow>
    ) : (
      <ListRow
        key={item.id}
        {...rowProps}
        subtitle={phrases.describeRemaining(item, vehicle.unit)}
        trailing={<StatusBadge status={status} variant="plain" />}
        onPress={() => router.push(`/records/${lastService.recordId}`)}
      />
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
