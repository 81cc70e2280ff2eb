import { memoize, uniq } from 'es-toolkit';

import type { Transaction } from '@/db/database';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { listTrackedItems } from '@/db/health/healthQueries';
import { buildBlankCustomItem } from '@/domain/customItems';
import { MAX_ITEM_NAME_LENGTH } from '@/domain/limits';
import type { HealthItem, ItemKey } from '@/domain/model';
import { normalizeSearchText } from '@/domain/searchText';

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
  const existingIds = new Set(existingItems.map(({ id }) => id));
  const keysByName = new Map(
    existingItems.flatMap(({ name, key }) => (name ? [[normalizeSearchText(name), key]] : [])),
  );

  const newItems: HealthItem[] = [];
  for (const name of uniq(records.flatMap((record) => record.customItemNames))) {
    if (keysByName.has(normalizeSearchText(name))) continue;
    const id = deriveRowId(vehicle.id, `item|${name}`);
    keysByName.set(normalizeSearchText(name), id);
    // An item from an earlier import may have another name by now.
    if (existingIds.has(id)) continue;
    newItems.push({
      ...buildBlankCustomItem(id, vehicle.id),
      name: truncateText(name, MAX_ITEM_NAME_LENGTH),
    });
  }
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
        ...customItemNames.flatMap((name) => keysByName.get(normalizeSearchText(name)) ?? []),
        ...(labeledKeys.length > 0 ? findDescribedKeys(description) : []),
      ]),
  };
}
