import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, ListGroup, Notice, Section } from '@/components/ui';
import { useCurrentDate } from '@/contexts/CurrentDateContext';
import type { VehicleHealthSummary } from '@/db/health/healthQueries';
import type { Stored } from '@/db/syncedRows';
import { getGuideTopic, getIntervalOrigin } from '@/domain/guideTopic';
import { evaluateItem, hasInterval, type TrackedItem } from '@/domain/itemHealth';
import { isStandardItemKey } from '@/domain/model';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { useItemForm } from '@/hooks/health/useItemForm';
import { getItemName } from '@/i18n/healthPhrases';

import { ItemAdvice } from './ItemAdvice';
import { ItemFormFields } from './ItemFormFields';
import { ItemFormFooter } from './ItemFormFooter';
import { ItemStatusCard } from './ItemStatusCard';
import { ReplacementTimeline } from './ReplacementTimeline';
import { ScheduleShortcuts } from './ScheduleShortcuts';

interface ItemGuideProps {
  summary: VehicleHealthSummary;
  item: Stored<TrackedItem>;
  /** Offered for a custom item only. */
  onDelete: () => void;
}

export function ItemGuide({ summary, item, onDelete }: ItemGuideProps): ReactElement {
  const { t } = useTranslation();
  const phrases = useHealthPhrases();
  const { vehicle, currentOdometer, health } = summary;
  const itemHealth = evaluateItem(item, currentOdometer, useCurrentDate());
  const itemForm = useItemForm(item, health.items);
  const origin = getIntervalOrigin(item, vehicle.unit);
  const isCustom = !isStandardItemKey(item.key);

  return (
    <FormScreen
      leading="back"
      title={getItemName(item, t)}
      subtitle={vehicle.name}
      footer={itemForm.hasChanges && <ItemFormFooter itemForm={itemForm} hasCancelButton />}
    >
      <ItemStatusCard summary={summary} item={itemHealth} />
      {isStandardItemKey(item.key) && (
        <ItemAdvice
          topic={getGuideTopic(item.key, vehicle)}
          intervalText={phrases.describeIntervals(item, vehicle.unit)}
        />
      )}
      <Section title={t('health.guide.interval')}>
        {hasInterval(item) && (
          <Notice
            icon={origin === 'manual' ? 'book-outline' : undefined}
            title={t(
              origin === 'custom' ? 'health.guide.ownInterval' : `health.source.${item.source}`,
            )}
            message={t(`health.guide.origin.${origin}`)}
          />
        )}
        <ItemFormFields
          control={itemForm.control}
          unit={vehicle.unit}
          hasName={isCustom}
          hasInitialDueDate={isCustom && item.lastService === null}
        />
        <ScheduleShortcuts vehicle={vehicle} item={item} onSelect={itemForm.fillSchedule} />
      </Section>
      <Section title={t('health.guide.pastServices')}>
        <ListGroup>
          <ReplacementTimeline summary={summary} subject={{ itemKey: item.key }} />
        </ListGroup>
      </Section>
      {isCustom && (
        <Button
          label={t('health.custom.delete')}
          icon="trash-outline"
          variant="dangerText"
          onPress={() => onDelete()}
        />
      )}
      {itemForm.discardSheet}
    </FormScreen>
  );
}
