import { chunk, partition } from 'es-toolkit';

import type { Database } from '@/db/database';
import {
  type EntryTable,
  type EntryValues,
  listEntriesOnDates,
  listLiveEntryIds,
} from '@/db/import/existingEntries';
import { convertOptionalFromMeters } from '@/domain/distance';
import type { Vehicle } from '@/domain/model';
import type { Scheduler } from '@/services/tasks/scheduler';

import { deriveRowId } from './identity';
import type { Identified } from './planTypes';

const DRAFTS_PER_QUERY = 250;
const PROBED_DRAFT_COUNT = 20;

type EntryDraft = Identified<
  Pick<EntryValues, 'date'> & { odometer: number | null; totalMinor?: number; notes?: string }
>;

/** The same day, odometer and total are one visit. With fewer facts, the notes must agree too. */
function buildFingerprint({
  date,
  odometer,
  totalMinor = 0,
  notes = '',
}: Omit<EntryDraft, 'identity'>): string {
  const isDistinctive = odometer !== null && totalMinor > 0;
  return `${date}|${odometer}|${totalMinor}|${isDistinctive ? '' : notes}`;
}

/**
 * Returns the drafts that `vehicle` lacks, and those that it has: from an earlier import, even if
 * edited since, or with the same values from any source. An entry stands for one draft at most.
 */
export async function partitionDuplicates<Draft extends EntryDraft>(
  drafts: Draft[],
  options: { database: Database; table: EntryTable; vehicle: Vehicle; scheduler: Scheduler },
): Promise<[newDrafts: Draft[], duplicates: Draft[]]> {
  const { database, table, vehicle, scheduler } = options;
  const importedIds = new Set<string>();
  const duplicates = new Set<Draft>();
  for (const batch of chunk(drafts, DRAFTS_PER_QUERY)) {
    const draftsById = new Map(
      batch.map((draft) => [deriveRowId(vehicle.id, draft.identity), draft]),
    );
    const ids = await database.read((executor) =>
      listLiveEntryIds(executor, table, [...draftsById.keys()]),
    );
    ids.forEach((id) => importedIds.add(id));
    draftsById.forEach((draft, id) => importedIds.has(id) && duplicates.add(draft));
    await scheduler.yieldIfDue();
  }

  const otherDrafts = drafts.filter((draft) => !duplicates.has(draft));
  const unclaimedCounts = new Map<string, number>();
  for (const dates of chunk([...new Set(otherDrafts.map(({ date }) => date))], DRAFTS_PER_QUERY)) {
    const entries = await database.read((executor) =>
      listEntriesOnDates(executor, table, [vehicle.id], dates),
    );
    await scheduler.forEach(entries, (entry) => {
      if (importedIds.has(entry.id)) return;
      const odometer = convertOptionalFromMeters(entry.odometerMeters, vehicle.unit);
      const fingerprint = buildFingerprint({ ...entry, odometer });
      unclaimedCounts.set(fingerprint, (unclaimedCounts.get(fingerprint) ?? 0) + 1);
    });
  }
  await scheduler.forEach(otherDrafts, (draft) => {
    const fingerprint = buildFingerprint(draft);
    const unclaimedCount = unclaimedCounts.get(fingerprint) ?? 0;
    if (unclaimedCount === 0) return;
    unclaimedCounts.set(fingerprint, unclaimedCount - 1);
    duplicates.add(draft);
  });
  return partition(drafts, (draft) => !duplicates.has(draft));
}

/** Finds the vehicle that an earlier import put these drafts into, whatever its name is now. */
export async function findEarlierTargetId(
  drafts: EntryDraft[],
  options: { database: Database; table: EntryTable; vehicleIds: string[] },
): Promise<string | undefined> {
  const { database, table, vehicleIds } = options;
  // An export that was made later has its new rows at one end, so both ends are probed.
  const probes = [...drafts.slice(0, PROBED_DRAFT_COUNT), ...drafts.slice(-PROBED_DRAFT_COUNT)];
  const dates = probes.map(({ date }) => date);
  const entries = await database.read((executor) =>
    listEntriesOnDates(executor, table, vehicleIds, dates),
  );
  return entries.find(({ id, vehicleId, date, totalMinor }) =>
    probes.some(
      (probe) =>
        probe.date === date &&
        (probe.totalMinor ?? 0) === totalMinor &&
        deriveRowId(vehicleId, probe.identity) === id,
    ),
  )?.vehicleId;
}
