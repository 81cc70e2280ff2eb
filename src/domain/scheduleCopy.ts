import { convertDistance } from './distance';
import type { ServiceIntervals } from './generalGuidance';
import { isStandardItemKey, type HealthItem, type Vehicle } from './model';
import { normalizeSearchText } from './searchText';

export type ItemSchedule = ServiceIntervals & Pick<HealthItem, 'source'>;

interface VehicleItems {
  vehicle: Vehicle;
  items: HealthItem[];
}

function getModelIdentity({ make, model, year, powertrain }: Vehicle): string {
  return normalizeSearchText([make, model, year, powertrain].join('|'));
}

/** Standard items correspond by key, and custom items by name. */
export function findCorrespondingItem<Item extends HealthItem>(
  item: HealthItem,
  candidates: Item[],
): Item | undefined {
  const getIdentity = ({ key, name }: HealthItem) =>
    isStandardItemKey(key) ? key : `custom ${normalizeSearchText(name ?? '')}`;
  return candidates.find((candidate) => getIdentity(candidate) === getIdentity(item));
}

/** A manual covers one model, so the source is `general` unless both vehicles are that model. */
export function copySchedule(
  item: ItemSchedule,
  sourceVehicle: Vehicle,
  targetVehicle: Vehicle,
): ItemSchedule {
  const isSameModel =
    sourceVehicle.model !== '' &&
    getModelIdentity(sourceVehicle) === getModelIdentity(targetVehicle);
  return {
    intervalDistance:
      item.intervalDistance === null
        ? null
        : convertDistance(item.intervalDistance, sourceVehicle.unit, targetVehicle.unit),
    intervalDays: item.intervalDays,
    source: isSameModel ? item.source : 'general',
  };
}

/** Returns the items to save so that `target` follows every schedule of `source`. */
export function planScheduleCopy(
  source: VehicleItems,
  target: VehicleItems,
  createId: () => string,
): HealthItem[] {
  return source.items.flatMap((sourceItem) => {
    const targetItem = findCorrespondingItem(sourceItem, target.items);
    if (targetItem === undefined && isStandardItemKey(sourceItem.key)) return [];
    const id = targetItem?.id ?? createId();
    return {
      id,
      vehicleId: target.vehicle.id,
      key: targetItem?.key ?? id,
      name: (targetItem ?? sourceItem).name,
      initialDueDate: targetItem?.initialDueDate ?? null,
      ...copySchedule(sourceItem, source.vehicle, target.vehicle),
    };
  });
}
