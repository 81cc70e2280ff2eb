import { MAX_CALENDAR_DATE } from '@/domain/calendarDate';
import type { CalendarDate, HealthItem, ItemKey, ServiceRecord, Vehicle } from '@/domain/model';
import { compareChecklistOrder, isItemApplicable } from '@/domain/vehicleHealth';

import type { Executor } from '../database';
import { findDraft, getDraftKey } from '../drafts';
import { listTrackedItems } from '../health/healthQueries';
import { findOdometerContext } from '../odometer/odometerEntries';
import { listRecordPhotos } from '../photos/photoQueries';
import type { Stored } from '../syncedRows';
import { findVehicleSummary } from '../vehicles/vehicleQueries';
import { findLatestItemRecord, findRecord } from './recordQueries';
import { listRecordSuggestions, type RecordSuggestions } from './recordSuggestions';

export type RecordFormTarget =
  { kind: 'new'; vehicleId: string; itemKey?: ItemKey } | { kind: 'edit'; recordId: string };

/** What the record form reads once, when it opens. */
export interface RecordFormSource {
  vehicle: Vehicle;
  currentOdometer: number;
  /** Null when the current odometer is that of a purchase without a date. */
  currentOdometerDate: CalendarDate | null;
  /** The items that apply to the vehicle or that `original` covers, in checklist order. */
  items: HealthItem[];
  suggestions: RecordSuggestions;
  /** The record that is being edited. */
  original: Stored<ServiceRecord> | null;
  /** The photos of `original`. */
  photoIds: string[];
  /** The item that the form was opened for, and its latest record. */
  preset: { itemKey: ItemKey; latestRecord: ServiceRecord | null } | null;
  draftKey: string;
  draft: unknown;
}

/** Returns null when the vehicle or record of `target` is unknown or deleted. */
export async function findRecordFormSource(
  executor: Executor,
  target: RecordFormTarget,
): Promise<RecordFormSource | null> {
  const original =
    target.kind === 'edit' ? ((await findRecord(executor, target.recordId))?.record ?? null) : null;
  const vehicleId = target.kind === 'new' ? target.vehicleId : original?.vehicleId;
  const summary = vehicleId === undefined ? null : await findVehicleSummary(executor, vehicleId);
  if (summary === null) return null;

  const { vehicle, currentOdometer } = summary;
  const { highestEarlier: highestEntry } = await findOdometerContext(executor, {
    vehicleId: vehicle.id,
    date: MAX_CALENDAR_DATE,
  });
  const items = (await listTrackedItems(executor, vehicle.id))
    .filter(
      ({ key }) => isItemApplicable(key, vehicle.powertrain) || original?.itemKeys.includes(key),
    )
    .sort(compareChecklistOrder);
  const presetItem = items.find(({ key }) => target.kind === 'new' && key === target.itemKey);
  const photos = original ? await listRecordPhotos(executor, [original.id]) : [];
  const draftKey = original
    ? getDraftKey('editRecord', original.id)
    : getDraftKey('newRecord', vehicle.id);

  return {
    vehicle,
    currentOdometer,
    currentOdometerDate: highestEntry?.value === currentOdometer ? highestEntry.date : null,
    items,
    suggestions: await listRecordSuggestions(executor, vehicle.id),
    original,
    photoIds: photos.map(({ id }) => id),
    preset: presetItem ? await readPreset(executor, presetItem) : null,
    draftKey,
    draft: await findDraft(executor, draftKey),
  };
}

async function readPreset(
  executor: Executor,
  item: HealthItem,
): Promise<RecordFormSource['preset']> {
  const view = await findLatestItemRecord(executor, item.vehicleId, item.key);
  return { itemKey: item.key, latestRecord: view?.record ?? null };
}
