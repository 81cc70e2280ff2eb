import { partition } from 'es-toolkit';

import type { Database } from '@/db/database';
import { convertDistance } from '@/domain/distance';
import { MAX_ODOMETER } from '@/domain/limits';
import type { DistanceUnit, Vehicle } from '@/domain/model';
import type { Scheduler } from '@/services/tasks/scheduler';

import type { SourceVehicle } from '../formats/sourceFormat';
import { partitionDuplicates } from './duplicates';
import { deriveVehicleId, identifyReadings, identifyRecords } from './identity';
import { findImplausibleOdometers } from './implausibleOdometers';
import {
  type ImportChoices,
  type ImportContext,
  NEW_VEHICLE,
  SKIP_VEHICLE,
  type SkippedRow,
  type SkipReason,
  type VehicleDrafts,
  type VehiclePlan,
} from './planTypes';
import { applyPurchase } from './purchase';
import { buildSkippedRow } from './selectRecords';
import { buildNewVehicle, proposeTarget } from './targetVehicle';

export interface VehiclePlanOptions {
  database: Database;
  choices: ImportChoices;
  context: ImportContext;
  scheduler: Scheduler;
  existingVehicles: Vehicle[];
  /** Includes the ids of deleted vehicles, which an import never revives. */
  usedVehicleIds: ReadonlySet<string>;
  sources: SourceVehicle[];
  hasConfirmedOdometers: boolean;
}

export interface VehiclePlanResult {
  plan: VehiclePlan;
  skippedRows: SkippedRow[];
  earlierRecordCount: number;
  implausibleOdometers: { rowNumber: number; value: number }[];
}

type Entries = Pick<VehiclePlan, 'records' | 'readings'>;

/** The entries that remain after a step, and the rows that the step skips. */
type StepResult = [entries: Entries, skippedRows: SkippedRow[]];

function buildSkippedRows({ records, readings }: Entries, reason: SkipReason): SkippedRow[] {
  return [...records, ...readings].map((draft) => buildSkippedRow(draft, reason));
}

function convertOdometer<Draft extends { odometer: number | null; unit: DistanceUnit | undefined }>(
  draft: Draft,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): Draft {
  const unit = draft.unit ?? sourceUnit;
  return draft.odometer === null || unit === targetUnit
    ? draft
    : { ...draft, odometer: convertDistance(draft.odometer, unit, targetUnit) };
}

function convertEntries(
  entries: Entries,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): StepResult {
  const convertDrafts = <Draft extends Entries[keyof Entries][number]>(drafts: Draft[]) =>
    partition(
      drafts.map((draft) => convertOdometer(draft, sourceUnit, targetUnit)),
      ({ odometer }) => (odometer ?? 0) <= MAX_ODOMETER,
    );
  const [records, excessiveRecords] = convertDrafts(entries.records);
  const [readings, excessiveReadings] = convertDrafts(entries.readings);
  const excessiveEntries = { records: excessiveRecords, readings: excessiveReadings };
  return [{ records, readings }, buildSkippedRows(excessiveEntries, 'odometerOutOfRange')];
}

async function dropDuplicates(
  entries: Entries,
  vehicle: Vehicle,
  { database, scheduler }: VehiclePlanOptions,
): Promise<StepResult> {
  const options = { database, vehicle, scheduler };
  const [records, knownRecords] = await partitionDuplicates(entries.records, {
    ...options,
    table: 'records',
  });
  const [readings, knownReadings] = await partitionDuplicates(entries.readings, {
    ...options,
    table: 'readings',
  });
  const knownEntries = { records: knownRecords, readings: knownReadings };
  return [{ records, readings }, buildSkippedRows(knownEntries, 'duplicate')];
}

/** A record keeps its cost and loses only its odometer value. A reading has nothing else. */
function omitOdometers(entries: Entries, rowNumbers: Set<number>): StepResult {
  const [omittedReadings, readings] = partition(entries.readings, ({ rowNumber }) =>
    rowNumbers.has(rowNumber),
  );
  const records = entries.records.map((record) =>
    rowNumbers.has(record.rowNumber) ? { ...record, odometer: null } : record,
  );
  return [
    { records, readings },
    buildSkippedRows({ records: [], readings: omittedReadings }, 'odometerImplausible'),
  ];
}

/** Judges by every entry of the file, and reports only those that are about to be imported. */
function listImplausibleOdometers(
  fileEntries: Entries,
  newEntries: Entries,
  unit: DistanceUnit,
): VehiclePlanResult['implausibleOdometers'] {
  const points = [...fileEntries.records, ...fileEntries.readings].flatMap(
    ({ rowNumber, date, odometer }) =>
      odometer === null ? [] : { rowNumber, date, value: odometer },
  );
  const newRowNumbers = new Set(
    [...newEntries.records, ...newEntries.readings].map(({ rowNumber }) => rowNumber),
  );
  return findImplausibleOdometers(points, unit)
    .filter(({ rowNumber }) => newRowNumbers.has(rowNumber))
    .map(({ rowNumber, value }) => ({ rowNumber, value }));
}

/** Decides where one vehicle's rows go, and which of them are new there. */
export async function planVehicle(
  drafts: VehicleDrafts,
  options: VehiclePlanOptions,
): Promise<VehiclePlanResult> {
  const { key, source, purchase } = drafts;
  const { choices, context, scheduler } = options;
  const choice = choices.vehicles?.[key] ?? {};
  const entries = {
    records: identifyRecords(drafts.records),
    readings: identifyReadings(drafts.readings),
  };
  await scheduler.yieldIfDue();

  const chosenTarget = choice.target ?? (await proposeTarget(source, entries, options));
  const existingVehicle = options.existingVehicles.find(({ id }) => id === chosenTarget);
  // The chosen vehicle may have been deleted on another phone since.
  const target = existingVehicle || chosenTarget === SKIP_VEHICLE ? chosenTarget : NEW_VEHICLE;
  const allDrafts = [...entries.records, ...entries.readings];
  const statedUnit = source.unit ?? allDrafts.find(({ unit }) => unit !== undefined)?.unit;
  const sourceUnit = statedUnit ?? choices.unit ?? existingVehicle?.unit ?? context.unit;
  const newVehicleId = deriveVehicleId(allDrafts[0]?.identity ?? key, options.usedVehicleIds);
  const vehicle =
    existingVehicle ??
    buildNewVehicle(source, { id: newVehicleId, name: choice.name, unit: sourceUnit }, context);

  const [fileEntries, unusableRows]: StepResult =
    target === SKIP_VEHICLE
      ? [{ records: [], readings: [] }, buildSkippedRows(entries, 'vehicleNotSelected')]
      : convertEntries(entries, sourceUnit, vehicle.unit);
  const [newEntries, duplicateRows]: StepResult = existingVehicle
    ? await dropDuplicates(fileEntries, vehicle, options)
    : [fileEntries, []];
  await scheduler.yieldIfDue();

  const implausibleOdometers = options.hasConfirmedOdometers
    ? []
    : listImplausibleOdometers(fileEntries, newEntries, vehicle.unit);
  const [keptEntries, omittedRows]: StepResult =
    choices.implausibleOdometers === 'omit'
      ? omitOdometers(newEntries, new Set(implausibleOdometers.map(({ rowNumber }) => rowNumber)))
      : [newEntries, []];
  await scheduler.yieldIfDue();

  const plan = {
    key,
    sourceName: source.name,
    target,
    sourceUnit,
    isUnitStated: statedUnit !== undefined,
    isAffected:
      keptEntries.records.length + keptEntries.readings.length > 0 ||
      (target === NEW_VEHICLE && allDrafts.length === 0),
    vehicle,
    ...keptEntries,
  };
  return {
    ...applyPurchase(
      plan,
      purchase && convertOdometer(purchase, sourceUnit, vehicle.unit),
      choices,
    ),
    skippedRows: [...unusableRows, ...duplicateRows, ...omittedRows],
    implausibleOdometers,
  };
}
