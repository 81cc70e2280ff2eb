import { memoize, uniq } from 'es-toolkit';

import type { Transaction } from '@/db/database';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { listTrackedItems } from '@/db/health/healthQueries';
import { MAX_ITEM_NAME_LENGTH } from '@/domain/limits';
import type { HealthItem, ItemKey } from '@/domain/model';

import { deriveRowId } from './plan/identity';
import type { RecordDraft, VehiclePlan } from './plan/planTypes';
import { normalizeLabel } from './text/normalizeLabel';
import { truncateText } from './text/truncateText';

export interface CustomItemLinks {
  createdItemIds: string[];
  /** The record's standard items, and the custom items that it names or describes. */
  getItemKeys(record: RecordDraft): ItemKey[];
}

/** Creates the custom items that the records name and the vehicle lacks, without intervals. */
export async function prepareCustomItems(
  transaction: Transaction,
  { vehicle, records }: VehiclePlan,
): Promise<CustomItemLinks> {
  const existingItems = await listTrackedItems(transaction, vehicle.id);
  const keysByName = new Map(existingItems.flatMap(({ name, key }) => (name ? [[name, key]] : [])));

  const newItems = uniq(records.flatMap((record) => record.customItemNames))
    .filter((name) => !keysByName.has(name))
    .map((name): HealthItem => {
      const id = deriveRowId(vehicle.id, `item|${name}`);
      keysByName.set(name, id);
      return {
        id,
        key: id,
        vehicleId: vehicle.id,
        name: truncateText(name, MAX_ITEM_NAME_LENGTH),
        intervalDistance: null,
        intervalDays: null,
        source: 'general',
        initialDueDate: null,
      };
    });
  await saveHealthItems(transaction, newItems);

  const labeledKeys = [...keysByName].map(([name, key]) => ({ key, label: normalizeLabel(name) }));
  const findDescribedKeys = memoize((description: string) => {
    const text = ` ${normalizeLabel(description)} `;
    return labeledKeys
      .filter(({ label }) => label && text.includes(` ${label} `))
      .map(({ key }) => key);
  });
  return {
    createdItemIds: newItems.map(({ id }) => id),
    getItemKeys: ({ itemKeys, customItemNames, description }) =>
      uniq([
        ...itemKeys,
        ...customItemNames.flatMap((name) => keysByName.get(name) ?? []),
        ...(labeledKeys.length > 0 ? findDescribedKeys(description) : []),
      ]),
  };
}
