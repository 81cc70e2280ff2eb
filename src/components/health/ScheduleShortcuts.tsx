import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { getGeneralIntervals } from '@/domain/generalGuidance';
import { getIntervalOrigin } from '@/domain/guideTopic';
import { isStandardItemKey, type HealthItem, type Vehicle } from '@/domain/model';
import { copySchedule, findCorrespondingItem, type ItemSchedule } from '@/domain/scheduleCopy';
import { useHealthPhrases } from '@/hooks/health/useHealthPhrases';
import { useOtherVehicleSummaries } from '@/hooks/health/useVehicleHealth';

import { CopySourceRow } from './CopySourceRow';

interface ScheduleShortcutsProps {
  vehicle: Vehicle;
  item: HealthItem;
  onSelect: (schedule: ItemSchedule) => void;
}

/** Offers a reset to general guidance after an edit, and the item's intervals on the other vehicles. */
export function ScheduleShortcuts({
  vehicle,
  item,
  onSelect,
}: ScheduleShortcutsProps): ReactElement | null {
  const { t } = useTranslation();
  const phrases = useHealthPhrases();
  const generalIntervals =
    isStandardItemKey(item.key) && getIntervalOrigin(item, vehicle.unit) !== 'default'
      ? getGeneralIntervals(item.key, vehicle.unit)
      : null;
  const copySources = useOtherVehicleSummaries(vehicle.id).flatMap((other) => {
    const otherItem = findCorrespondingItem(item, other.health.items);
    if (otherItem === undefined) return [];
    const schedule = copySchedule(otherItem, other.vehicle, vehicle);
    return {
      label: other.vehicle.name,
      description: phrases.describeIntervals(schedule, vehicle.unit),
      onPress: () => onSelect(schedule),
    };
  });
  if (generalIntervals === null && copySources.length === 0) return null;

  return (
    <ListGroup>
      {generalIntervals !== null && (
        <ListRow
          title={t('health.form.reset')}
          subtitle={phrases.describeIntervals(generalIntervals, vehicle.unit)}
          icon="refresh-outline"
          onPress={() => onSelect({ ...generalIntervals, source: 'general' })}
        />
      )}
      {copySources.length > 0 && (
        <CopySourceRow title={t('health.copy.item')} sources={copySources} />
      )}
    </ListGroup>
  );
}
