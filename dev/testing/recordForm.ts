import type { Database } from '@/db/database';
import { listRecentRecords } from '@/db/records/recordQueries';
import type { ServiceRecord } from '@/domain/model';

import { fillField, pressControl } from './controls';

export async function fillTotal(text: string): Promise<void> {
  await pressControl(/^Edit total/);
  await fillField('Total', text);
}

/** The vehicle's stored records, newest first. */
export async function listSavedRecords(
  database: Database,
  vehicleId: string,
): Promise<ServiceRecord[]> {
  const views = await database.read((executor) => listRecentRecords(executor, vehicleId, 100));
  return views.map((view) => view.record);
}
