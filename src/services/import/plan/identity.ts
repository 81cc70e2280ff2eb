import { v5 as createNameBasedUuid } from 'uuid';

import type { Identified, ReadingDraft, RecordDraft } from './planTypes';

// Ids derive from content, so a row that is imported twice, or on two phones, is one row. Changing
// how an identity is built makes files that were imported earlier look new.

const VEHICLE_NAMESPACE = 'b0d1c0a4-5f0e-4c1b-9a57-3e8f6d2a7c41';

/**
 * Adds `identity` to each draft, in place. Equal contents are numbered by their occurrence, so that
 * identical rows of one file stay distinct.
 */
function identifyDrafts<Draft extends object>(
  drafts: Draft[],
  getContent: (draft: Draft) => string,
): Identified<Draft>[] {
  const occurrenceCounts = new Map<string, number>();
  return drafts.map((draft) => {
    const content = getContent(draft);
    const occurrenceIndex = occurrenceCounts.get(content) ?? 0;
    occurrenceCounts.set(content, occurrenceIndex + 1);
    return Object.assign(draft, { identity: `${occurrenceIndex}|${content}` });
  });
}

export function identifyRecords(drafts: RecordDraft[]): Identified<RecordDraft>[] {
  return identifyDrafts(
    drafts,
    ({ vehicleKey, date, odometer, totalMinor, notes }) =>
      `record|${vehicleKey}|${date}|${odometer}|${totalMinor}|${notes}`,
  );
}

export function identifyReadings(drafts: ReadingDraft[]): Identified<ReadingDraft>[] {
  return identifyDrafts(
    drafts,
    ({ vehicleKey, date, odometer }) => `reading|${vehicleKey}|${date}|${odometer}`,
  );
}

export function deriveRowId(vehicleId: string, identity: string): string {
  return createNameBasedUuid(identity, vehicleId);
}

/** Returns the first id of the sequence for `identity` that is not in `usedIds`. */
export function deriveVehicleId(identity: string, usedIds: ReadonlySet<string>): string {
  for (let generation = 0; ; generation += 1) {
    const id = createNameBasedUuid(`${generation}|${identity}`, VEHICLE_NAMESPACE);
    if (!usedIds.has(id)) return id;
  }
}
