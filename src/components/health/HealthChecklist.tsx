import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import type { ItemHealth } from '@/domain/itemHealth';
import { isStandardItemKey } from '@/domain/model';
import { getItemName } from '@/i18n/healthPhrases';

import { getItemIcon } from './healthAppearance';
import { HealthItemRow } from './HealthItemRow';

/** The eight standard items, then the custom items. */
export function HealthChecklist({ summary }: { summary: VehicleHealthSummary }): ReactElement {
  const { t } = useTranslation();
  const { vehicle, health, usage } = summary;
  const [standardItems, customItems] = partition(health.items, ({ key }) => isStandardItemKey(key));
  const renderItem = (item: ItemHealth) => (
    <HealthItemRow key={item.id} item={item} unit={vehicle.unit} usage={usage} />
  );

  return (
    <>
      <ListGroup>
        {standardItems.map(renderItem)}
        {health.notApplicableItems.map((item) => (
          <ListRow
            key={item.id}
            title={getItemName(item, t)}
            titleTone="subtle"
            detail={t('health.page.notApplicable')}
            icon={getItemIcon(item.key)}
            iconTone="subtle"
          />
        ))}
      </ListGroup>
      <Section
        title={t('health.custom.section')}
        detail={customItems.length > 0 ? t('health.custom.notScored') : undefined}
      >
        <ListGroup>
          {customItems.map(renderItem)}
          <ListRow
            title={t('health.custom.add')}
            titleTone="primary"
            subtitle={customItems.length === 0 ? t('health.custom.addHint') : undefined}
            icon="add"
            onPress={() => router.push(`/vehicles/${vehicle.id}/items/new`)}
          />
        </ListGroup>
      </Section>
    </>
  );
}
