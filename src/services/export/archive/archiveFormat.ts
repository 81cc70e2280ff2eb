import { omit } from 'es-toolkit';
import { z } from 'zod';

import { ARCHIVE_ROW_TYPES, type ArchiveRowType, ROWS_PER_PAGE } from '@/db/export/archiveRows';
import type { RowByType } from '@/db/sync/rowTypes';
import { isCalendarDate } from '@/domain/calendarDate';
import {
  MAX_AMOUNT_MINOR,
  MAX_INTERVAL_DAYS,
  MAX_ITEM_NAME_LENGTH,
  MAX_MAKE_AND_MODEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PART_COUNT,
  MAX_PART_NAME_LENGTH,
  MAX_PART_QUANTITY,
  MAX_PLATE_LENGTH,
  MAX_VEHICLE_NAME_LENGTH,
  MAX_VENDOR_LENGTH,
  MIN_VEHICLE_YEAR,
} from '@/domain/limits';
import {
  DISTANCE_UNITS,
  HYBRID_FUELS,
  INTERVAL_SOURCES,
  POWERTRAINS,
  RECORD_CATEGORIES,
  STANDARD_ITEM_KEYS,
} from '@/domain/model';

// docs/export.md describes the format. Any change to a row schema needs a new ARCHIVE_VERSION,
// and the importer must keep reading the earlier ones.

export const ARCHIVE_VERSION = 1;

export const MANIFEST_NAME = 'odoledger.json';
export const MISSING_PHOTOS_NAME = 'missingPhotos.json';

const MEGABYTE = 1024 * 1024;

/** With this size and entry count, an archive needs no Zip64 records. */
export const MAX_ARCHIVE_GIGABYTES = 4;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GIGABYTES * 1000 ** 3;
export const MAX_ENTRY_COUNT = 65_000;

/** Limits on uncompressed sizes. The largest valid page is below `MAX_ENTRY_BYTES`. */
export const MAX_ENTRY_BYTES = 32 * MEGABYTE;
export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
export const MAX_INFLATED_BYTES = 512 * MEGABYTE;

const MAX_METERS = 999_999_999_999;
const MAX_YEAR = 9999;

/** The columns that describe a row's state in one account's backup. */
const SYNC_STATE_KEYS = ['revision', 'updatedAt', 'deletedAt', 'remoteKey'] as const;

export type ArchiveRow<Type extends ArchiveRowType> = Omit<
  RowByType[Type],
  (typeof SYNC_STATE_KEYS)[number]
>;

export function toArchiveRow(row: Partial<RowByType['photo']>): object {
  return omit(row, SYNC_STATE_KEYS);
}

const id = z.guid();
const date = z.string().refine(isCalendarDate);
const amountMinor = z.int().min(0).max(MAX_AMOUNT_MINOR);
const meters = z.int().min(0).max(MAX_METERS);
const itemKey = z.union([z.enum(STANDARD_ITEM_KEYS), id]);
const timestamp = z.iso.datetime({ offset: true });
const identity = { id, createdAt: timestamp };

const ROW_SCHEMAS: { [Type in ArchiveRowType]: z.ZodType<ArchiveRow<Type>> } = {
  vehicle: z.strictObject({
    ...identity,
    name: z.string().min(1).max(MAX_VEHICLE_NAME_LENGTH),
    make: z.string().max(MAX_MAKE_AND_MODEL_LENGTH),
    model: z.string().max(MAX_MAKE_AND_MODEL_LENGTH),
    year: z.int().min(MIN_VEHICLE_YEAR).max(MAX_YEAR).nullable(),
    plate: z.string().max(MAX_PLATE_LENGTH).nullable(),
    powertrain: z.enum(POWERTRAINS),
    hybridFuel: z.enum(HYBRID_FUELS).nullable(),
    purchaseDate: date.nullable(),
    purchaseOdometerMeters: meters,
    unit: z.enum(DISTANCE_UNITS),
    soldDate: date.nullable(),
    replacementMonthlyCostMinor: amountMinor.nullable(),
  }),
  healthItem: z.strictObject({
    ...identity,
    vehicleId: id,
    key: itemKey,
    name: z.string().max(MAX_ITEM_NAME_LENGTH).nullable(),
    intervalDistanceMeters: meters.positive().nullable(),
    intervalDays: z.int().positive().max(MAX_INTERVAL_DAYS).nullable(),
    source: z.enum(INTERVAL_SOURCES),
    initialDueDate: date.nullable(),
  }),
  odometerReading: z.strictObject({ ...identity, vehicleId: id, date, valueMeters: meters }),
  serviceRecord: z.strictObject({
    ...identity,
    vehicleId: id,
    date,
    odometerMeters: meters.nullable(),
    category: z.enum(RECORD_CATEGORIES),
    itemKeys: z.array(itemKey),
    parts: z
      .array(
        z.strictObject({
          name: z.string().max(MAX_PART_NAME_LENGTH),
          costMinor: amountMinor,
          quantity: z.int().min(1).max(MAX_PART_QUANTITY),
        }),
      )
      .max(MAX_PART_COUNT),
    laborMinor: amountMinor,
    totalMinor: amountMinor,
    isTotalOverridden: z.boolean(),
    isPaidByPreviousOwner: z.boolean(),
    vendor: z.string().max(MAX_VENDOR_LENGTH).nullable(),
    notes: z.string().max(MAX_NOTES_LENGTH),
  }),
  photo: z.strictObject({ ...identity, recordId: id, position: z.int().min(0) }),
};

export function getPageSchema<Type extends ArchiveRowType>(
  type: Type,
  rowCount: number,
): z.ZodType<ArchiveRow<Type>[]> {
  const rowSchema: z.ZodType<ArchiveRow<Type>> = ROW_SCHEMAS[type];
  // The length is checked first, so that an oversized page does not produce an issue for each row.
  return z.array(z.unknown()).length(rowCount).pipe(z.array(rowSchema));
}

/** The fields that the manifests of all versions share. */
export const versionSchema = z.object({
  format: z.literal('odoledger-archive'),
  version: z.int().positive(),
});

export const manifestSchema = versionSchema.extend({
  exportedAt: timestamp,
  currency: z.string().regex(/^[A-Z]{3}$/),
  rowCounts: z.record(z.enum(ARCHIVE_ROW_TYPES), z.int().min(0)),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const missingPhotosSchema = z.array(id);

export function countPages(rowCount: number): number {
  return Math.ceil(rowCount / ROWS_PER_PAGE);
}

export function getPageName(type: ArchiveRowType, pageIndex: number): string {
  return `data/${type}-${pageIndex + 1}.json`;
}

export function getPhotoName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Copying a photo takes about as long as this many rows. It weights the progress. */
export const ROWS_PER_PHOTO = 250;

export function measureWork({ photo, ...rowCounts }: Manifest['rowCounts']): number {
  return Object.values(rowCounts).reduce((sum, count) => sum + count, photo * ROWS_PER_PHOTO);
}
