import { and, asc, countDistinct, desc, eq, sql } from 'drizzle-orm';

import { convertOptionalFromMeters } from '@/domain/distance';
import type { ItemService } from '@/domain/itemHealth';
import type { CalendarDate, ItemKey, Vehicle } from '@/domain/model';
import { normalizeSearchText } from '@/domain/searchText';

import type { Executor } from '../database';
import { recordItems, recordParts } from '../schema';

/** What a timeline follows: a health item, or the part lines that share a normalized name. */
export type ReplacementSubject = { itemKey: ItemKey } | { normalizedName: string };

export interface PartGroup {
  normalizedName: string;
  /** The spelling in the latest record. */
  name: string;
  recordCount: number;
  lastDate: CalendarDate;
}

/** Lists the records that replaced `subject`, newest first. */
export async function listReplacements(
  executor: Executor,
  vehicle: Pick<Vehicle, 'id' | 'unit'>,
  subject: ReplacementSubject,
  limit: number,
): Promise<ItemService[]> {
  const [table, matchSubject] =
    'itemKey' in subject
      ? [recordItems, eq(recordItems.itemKey, subject.itemKey)]
      : [recordParts, eq(recordParts.normalizedName, subject.normalizedName)];
  const rows = await executor
    .selectDistinct({ recordId: table.recordId, date: table.date, meters: table.odometerMeters })
    .from(table)
    .where(and(eq(table.vehicleId, vehicle.id), matchSubject))
    .orderBy(desc(table.date), desc(table.odometerMeters), desc(table.recordId))
    .limit(limit);
  return rows.map(({ meters, ...service }) => ({
    ...service,
    odometer: convertOptionalFromMeters(meters, vehicle.unit),
  }));
}

/** Lists the vehicle's part names that contain `search`, the most recently replaced first. */
export function listPartGroups(
  executor: Executor,
  vehicleId: string,
  { search, limit }: { search: string; limit: number },
): Promise<PartGroup[]> {
  const lastDate = sql<CalendarDate>`max(${recordParts.date})`;
  return executor
    .select({
      normalizedName: recordParts.normalizedName,
      // SQLite takes a bare column from the row that holds the maximum.
      name: recordParts.name,
      recordCount: countDistinct(recordParts.recordId),
      lastDate,
    })
    .from(recordParts)
    .where(
      and(
        eq(recordParts.vehicleId, vehicleId),
        sql`instr(${recordParts.normalizedName}, ${normalizeSearchText(search)}) > 0`,
      ),
    )
    .groupBy(recordParts.normalizedName)
    .orderBy(desc(lastDate), asc(recordParts.normalizedName))
    .limit(limit);
}
