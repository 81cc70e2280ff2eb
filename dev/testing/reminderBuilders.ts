import type { Database } from '@/db/database';
import type { Vehicle } from '@/domain/model';

import { seedReading, seedRecord, seedVehicle } from './builders';

/**
 * Seeds a vehicle whose oil was changed on `TEST_DATE` at 50,000 km and that has covered `distance`
 * since. The oil is due soon from 8,000 km or 2027-10-30, and overdue past 10,000 km or 2028-01-11.
 */
export async function seedOilWear(
  database: Database,
  overrides: Partial<Vehicle>,
  distance: number,
): Promise<string> {
  const { id } = await seedVehicle(database, overrides);
  await seedRecord(database, id, { itemKeys: ['oil'], odometer: 50_000 });
  await seedReading(database, id, 50_000 + distance);
  return id;
}
