import { and, eq, isNull } from 'drizzle-orm';
import { memoize, uniqBy } from 'es-toolkit';

import type { PartLine } from '@/domain/model';
import { normalizeSearchText } from '@/domain/searchText';

import type { Executor } from '../database';
import { serviceRecords } from '../schema';
import { NEWEST_FIRST } from './recordQueries';

export interface RecordSuggestions {
  vendors: string[];
  /** Each part with the cost and quantity of its latest use. */
  parts: PartLine[];
}

/** Bounds the time and memory of opening the form, whatever the size of the log. */
const SCANNED_RECORD_COUNT = 200;

/** Lists recently used vendors and parts: those of `vehicleId` first, then other vehicles'. */
export async function listRecordSuggestions(
  executor: Executor,
  vehicleId: string,
): Promise<RecordSuggestions> {
  const rows = [];
  for (const scope of [eq(serviceRecords.vehicleId, vehicleId), undefined]) {
    const scopeRows = await executor
      .select({ vendor: serviceRecords.vendor, parts: serviceRecords.parts })
      .from(serviceRecords)
      .where(and(isNull(serviceRecords.deletedAt), scope))
      .orderBy(...NEWEST_FIRST)
      .limit(SCANNED_RECORD_COUNT);
    rows.push(...scopeRows);
  }

  // Most names repeat, and normalizing them costs more than the two queries.
  const normalizeName = memoize(normalizeSearchText);
  const vendors = rows.flatMap((row) => row.vendor ?? []);
  const parts = rows.flatMap((row) => row.parts);
  return {
    vendors: uniqBy(vendors, (vendor) => normalizeName(vendor)),
    parts: uniqBy(parts, (part) => normalizeName(part.name)),
  };
}
