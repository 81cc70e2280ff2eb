import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Chip, ChipGroup, ListGroup, OptionRow } from '@/components/ui';
import type { Vehicle } from '@/domain/model';

interface VehicleFilterProps {
  vehicles: Vehicle[];
  excludedIds: string[];
  onChange: (excludedIds: string[]) => void;
}

export function VehicleFilter({
  vehicles,
  excludedIds,
  onChange,
}: VehicleFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const total = vehicles.length;
  const selectedCount = vehicles.filter(({ id }) => !excludedIds.includes(id)).length;
  const areAllSelected = selectedCount === total;

  return (
    <ChipGroup>
      <Chip
        hasMenu
        icon="car-outline"
        isSelected={!areAllSelected}
        label={t(`analytics.compare.filter.${areAllSelected ? 'all' : 'some'}`, {
          selectedCount,
          total,
        })}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('analytics.compare.filter.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          <OptionRow
            role="checkbox"
            title={t('vehicle.all')}
            isSelected={areAllSelected}
            onPress={() => onChange(areAllSelected ? vehicles.map(({ id }) => id) : [])}
          />
        </ListGroup>
        <ListGroup>
          {vehicles.map(({ id, name, soldDate }) => (
            <OptionRow
              key={id}
              role="checkbox"
              title={name}
              subtitle={soldDate === null ? undefined : t('analytics.compare.sold')}
              isSelected={!excludedIds.includes(id)}
              onPress={() => onChange(xor(excludedIds, [id]))}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </ChipGroup>
  );
}
