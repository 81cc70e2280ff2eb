import { randomUUID } from 'node:crypto';

import type { Database } from '@/db/database';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { listTrackedItems } from '@/db/health/healthQueries';
import { buildBlankCustomItem } from '@/domain/customItems';
import { STANDARD_ITEM_KEYS, type HealthItem, type ItemKey } from '@/domain/model';
import type { ItemSchedule } from '@/domain/scheduleCopy';

export async function seedCustomItem(
  database: Database,
  vehicleId: string,
  overrides: Partial<HealthItem> = {},
): Promise<HealthItem> {
  const item = {
    ...buildBlankCustomItem(randomUUID(), vehicleId),
    name: 'Inspection',
    intervalDays: 365,
    ...overrides,
  };
  await database.write((transaction) => saveHealthItems(transaction, [item]));
  return item;
}

/** Applies `schedule` to the vehicle's items in `itemKeys`. */
export function seedItemSchedules(
  database: Database,
  vehicleId: string,
  schedule: Partial<ItemSchedule>,
  itemKeys: readonly ItemKey[] = STANDARD_ITEM_KEYS,
): Promise<void> {
  return database.write(async (transaction) => {
    const items = await listTrackedItems(transaction, vehicleId);
    const edits = items
      .filter(({ key }) => itemKeys.includes(key))
      .map(({ lastService, ...item }) => ({ ...item, ...schedule }));
    await saveHealthItems(transaction, edits);
  });
}
