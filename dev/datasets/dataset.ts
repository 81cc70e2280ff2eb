import { chunk } from 'es-toolkit';

import type { Database } from '@/db/database';
import { saveHealthItems } from '@/db/health/healthItemWrites';
import { saveReadings } from '@/db/odometer/readingWrites';
import { saveCurrency } from '@/db/preferences';
import { saveRecords } from '@/db/records/recordWrites';
import { createVehicles } from '@/db/vehicles/vehicleWrites';
import type { HealthItem, OdometerReading, ServiceRecord, Vehicle } from '@/domain/model';

/** Plain JSON data, so that Playwright can pass a dataset into the page. */
export interface Dataset {
  vehicles: Vehicle[];
  records: ServiceRecord[];
  readings: OdometerReading[];
  /** Custom items, and replacements for the standard items that a new vehicle gets. */
  healthItems?: HealthItem[];
  currency?: string;
}

const RECORDS_PER_BATCH = 2000;

export function saveDataset(database: Database, dataset: Dataset): Promise<void> {
  return database.write(async (transaction) => {
    if (dataset.currency) await saveCurrency(transaction, dataset.currency);
    await createVehicles(transaction, dataset.vehicles);
    await saveHealthItems(transaction, dataset.healthItems ?? []);
    await saveReadings(transaction, dataset.readings);
    for (const records of chunk(dataset.records, RECORDS_PER_BATCH)) {
      await saveRecords(transaction, records);
    }
  });
}
