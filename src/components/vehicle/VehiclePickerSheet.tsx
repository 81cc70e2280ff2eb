import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  EmptyState,
  ListGroup,
  ListRow,
  OptionRow,
  SearchField,
  useInitialRowLimit,
} from '@/components/ui';
import { createNameComparator, MAX_PERSONAL_VEHICLE_COUNT } from '@/domain/garage';
import type { Vehicle } from '@/domain/model';
import { describeVehicle, searchVehicles } from '@/domain/vehicle';

interface VehicleOptionsProps {
  title: string;
  vehicles: Vehicle[];
  /** Null marks "All vehicles". Without a value, the rows are buttons instead of radios. */
  selectedId?: string | null;
  /** Called after `onClose`. */
  onSelect: (vehicleId: string) => void;
  /** Adds an "All vehicles" option. */
  onSelectAll?: () => void;
  onClose: () => void;
}

interface VehiclePickerSheetProps extends VehicleOptionsProps {
  isVisible: boolean;
  children?: ReactNode;
}

/** A fleet is searchable and sorted by name, as in the Garage. */
export function VehiclePickerSheet({
  isVisible,
  children,
  ...props
}: VehiclePickerSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={props.title} onClose={props.onClose}>
      <VehicleOptions {...props} />
      {children}
    </BottomSheet>
  );
}

function VehicleOptions(props: VehicleOptionsProps): ReactElement {
  const { title, vehicles, selectedId, onSelect, onSelectAll, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const rowLimit = useInitialRowLimit();
  const isFleet = vehicles.length > MAX_PERSONAL_VEHICLE_COUNT;
  const hasSelection = selectedId !== undefined;
  const matches = isFleet
    ? searchVehicles([...vehicles].sort(createNameComparator()), search, (vehicle) => vehicle)
    : vehicles;

  function renderVehicle(vehicle: Vehicle): ReactElement {
    const rowProps = {
      title: vehicle.name,
      subtitle: describeVehicle(vehicle),
      icon: 'car-sport-outline' as const,
      onPress() {
        onClose();
        onSelect(vehicle.id);
      },
    };
    return hasSelection ? (
      <OptionRow key={vehicle.id} isSelected={vehicle.id === selectedId} {...rowProps} />
    ) : (
      <ListRow key={vehicle.id} hasChevron {...rowProps} />
    );
  }

  return (
    <>
      {isFleet && (
        <SearchField label={t('garage.search')} value={search} onChangeText={setSearch} />
      )}
      {matches.length === 0 ? (
        <EmptyState
          isCompact
          icon="search-outline"
          title={t('garage.noResults.title')}
          message={t('garage.noResults.message')}
        />
      ) : (
        <View role={hasSelection ? 'radiogroup' : 'group'} aria-label={title}>
          <ListGroup>
            {onSelectAll && search === '' && (
              <OptionRow
                title={t('vehicle.all')}
                icon="albums-outline"
                isSelected={selectedId === null}
                onPress={() => {
                  onClose();
                  onSelectAll();
                }}
              />
            )}
            {matches.slice(0, rowLimit).map(renderVehicle)}
          </ListGroup>
        </View>
      )}
    </>
  );
}
