import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, OptionSheet } from '@/components/ui';
import { DISTANCE_UNITS, type DistanceUnit, type Vehicle } from '@/domain/model';
import { useImportPhrases } from '@/hooks/import/useImportPhrases';
import { useFormatter } from '@/hooks/useFormatter';
import {
  NEW_VEHICLE,
  SKIP_VEHICLE,
  type VehicleChoice,
  type VehiclePlan,
} from '@/services/import/plan/planTypes';

import { NewVehicleSheet } from './NewVehicleSheet';

interface VehiclePlanCardProps {
  plan: VehiclePlan;
  existingVehicles: Vehicle[];
  /** One of several starts collapsed, and can be left out. */
  isOneOfSeveral: boolean;
  onChange: (choice: VehicleChoice) => void;
  /** The unit is chosen for the whole file. */
  onUnitChange: (unit: DistanceUnit) => void;
}

function VehicleSettings({
  plan,
  existingVehicles,
  isOneOfSeveral,
  onChange,
  onUnitChange,
}: VehiclePlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'target' | 'unit' | 'vehicle' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { target, vehicle, sourceUnit, isUnitStated } = plan;
  const isNew = target === NEW_VEHICLE;
  const openVehicleSheet = isNew ? () => setOpenSheet('vehicle') : undefined;
  const targets = [
    { value: NEW_VEHICLE, label: t('import.vehicles.new') },
    ...existingVehicles.map(({ id, name }) => ({ value: id, label: name })),
    ...(isOneOfSeveral ? [{ value: SKIP_VEHICLE, label: t('import.vehicles.skip') }] : []),
  ];

  return (
    <>
      {targets.length > 1 && (
        <ListRow
          hasChevron
          title={t('import.vehicles.target')}
          detail={targets.find(({ value }) => value === target)?.label}
          onPress={() => setOpenSheet('target')}
        />
      )}
      {isNew && (
        <ListRow
          hasChevron
          title={t('vehicle.form.name')}
          detail={vehicle.name}
          onPress={openVehicleSheet}
        />
      )}
      {target !== SKIP_VEHICLE && (
        <>
          <ListRow
            hasChevron={!isUnitStated}
            title={t('import.vehicles.unit')}
            subtitle={
              sourceUnit === vehicle.unit
                ? undefined
                : t('import.vehicles.converted', { unit: vehicle.unit })
            }
            detail={t(`vehicle.unit.${sourceUnit}`)}
            onPress={isUnitStated ? undefined : () => setOpenSheet('unit')}
          />
          <ListRow
            hasChevron={isNew}
            title={t('vehicle.form.purchaseOdometer')}
            subtitle={t(`import.vehicles.purchaseSources.${plan.purchaseSource}`)}
            detail={formatDistance(vehicle.purchaseOdometer, vehicle.unit)}
            onPress={openVehicleSheet}
          />
        </>
      )}
      <OptionSheet
        isVisible={openSheet === 'target'}
        title={t('import.vehicles.target')}
        options={targets}
        value={target}
        onSelect={(value) => onChange({ target: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'unit'}
        title={t('import.vehicles.unit')}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`vehicle.unit.${value}`) }))}
        value={sourceUnit}
        onSelect={onUnitChange}
        onClose={closeSheet}
      />
      <NewVehicleSheet
        isVisible={openSheet === 'vehicle'}
        vehicle={vehicle}
        onChange={onChange}
        onClose={closeSheet}
      />
    </>
  );
}

export function VehiclePlanCard(props: VehiclePlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMainContent } = useImportPhrases();
  const { formatDistance } = useFormatter();
  const { plan, isOneOfSeveral } = props;
  const purchaseOdometer = formatDistance(plan.vehicle.purchaseOdometer, plan.vehicle.unit);
  const [isExpanded, setIsExpanded] = useState(!isOneOfSeveral);
  const isSkipped = plan.target === SKIP_VEHICLE;
  const isRenamed = plan.sourceName !== '' && plan.sourceName !== plan.vehicle.name;
  const facts = [
    t(plan.target === NEW_VEHICLE ? 'import.vehicles.new' : 'import.vehicles.existing'),
    formatMainContent({ recordCount: plan.records.length, readingCount: plan.readings.length }),
    ...(isExpanded ? [] : [t('import.vehicles.countedFrom', { odometer: purchaseOdometer })]),
    ...(isRenamed ? [t('import.vehicles.sourceName', { name: plan.sourceName })] : []),
  ];

  return (
    <ListGroup>
      <ListRow
        icon="car-outline"
        iconTone={isSkipped ? 'subtle' : 'primary'}
        title={plan.vehicle.name}
        subtitle={isSkipped ? t('import.vehicles.skipped') : facts.join(' · ')}
        trailing={
          isOneOfSeveral && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        }
        onPress={isOneOfSeveral ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && <VehicleSettings {...props} />}
    </ListGroup>
  );
}
