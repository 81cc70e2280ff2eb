import { sumBy, uniq } from 'es-toolkit';

import type { Database } from '@/db/database';
import { listUsedVehicleIds } from '@/db/import/existingEntries';
import { listVehicles } from '@/db/vehicles/vehicleQueries';
import { sumAmounts } from '@/domain/money';
import { createScheduler } from '@/services/tasks/scheduler';

import { decideConventions } from './plan/decideConventions';
import { extractEntries, readLayout } from './plan/extractEntries';
import { groupByVehicle, indexVehicles } from './plan/groupByVehicle';
import { parseEntries } from './plan/parseEntries';
import type {
  Ambiguity,
  ImportChoices,
  ImportContext,
  ImportPlan,
  ImportTotals,
  VehicleDrafts,
  VehiclePlan,
} from './plan/planTypes';
import { planVehicle, type VehiclePlanOptions, type VehiclePlanResult } from './plan/planVehicle';
import { buildValidRecords, selectCostTypes, selectCurrency } from './plan/selectRecords';
import type { ImportSource } from './readImportFile';

export interface PlanOptions {
  database: Database;
  context: ImportContext;
  choices: ImportChoices;
  signal?: AbortSignal;
}

function calculateTotals(vehicles: VehiclePlan[]): ImportTotals {
  const records = vehicles.flatMap((plan) => plan.records);
  const readings = vehicles.flatMap((plan) => plan.readings);
  const ownRecords = records.filter((record) => !record.isPaidByPreviousOwner);
  const dates = uniq(records.map(({ date }) => date)).sort();
  return {
    recordCount: records.length,
    totalMinor: sumAmounts(ownRecords.map((record) => record.totalMinor)),
    previousOwnerRecordCount: records.length - ownRecords.length,
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    readingCount: readings.length,
    fuelReadingCount: readings.filter((reading) => reading.isFuel).length,
    linkedRecordCount: records.filter((record) => record.itemKeys.length > 0).length,
  };
}

async function planVehicles(
  groups: VehicleDrafts[],
  options: Omit<VehiclePlanOptions, 'existingVehicles' | 'usedVehicleIds' | 'sources'>,
): Promise<VehiclePlanResult[]> {
  const existingVehicles = await options.database.read(listVehicles);
  const usedVehicleIds = new Set(await options.database.read(listUsedVehicleIds));
  const sources = groups.map(({ source }) => source);
  const results: VehiclePlanResult[] = [];
  for (const group of groups) {
    results.push(
      await planVehicle(group, { ...options, existingVehicles, usedVehicleIds, sources }),
    );
  }
  return results;
}

function listVehicleAmbiguities(results: VehiclePlanResult[]): Ambiguity[] {
  const ambiguities: Ambiguity[] = [];
  const odometers = results.flatMap((result) => result.implausibleOdometers);
  const [example] = odometers;
  if (example) ambiguities.push({ kind: 'implausibleOdometers', count: odometers.length, example });

  const recordCount = sumBy(results, (result) => result.earlierRecordCount);
  if (recordCount > 0) ambiguities.push({ kind: 'earlierPayer', recordCount });
  return ambiguities;
}

/** Runs the pipeline that all formats share. It reads the database and writes nothing. */
export async function planImport(
  source: ImportSource,
  { database, context, choices, signal }: PlanOptions,
): Promise<ImportPlan> {
  const { fileName, format, separators } = source;
  const scheduler = createScheduler(signal);
  const options = { choices, context, scheduler };

  const layout = readLayout(source, choices.mapping);
  const checksWidth = format === 'spreadsheet' || format === 'lubeLogger';
  const extracted = await extractEntries(layout, checksWidth, scheduler);
  const conventions = await decideConventions(extracted.entries, layout, options);
  const vehicleIndex = indexVehicles(layout, extracted.entries);
  const parsed = await parseEntries(extracted.entries, {
    ...options,
    ...vehicleIndex,
    layout,
    conventions,
  });

  const byCostType = selectCostTypes(parsed.records, choices);
  await scheduler.yieldIfDue();
  const byCurrency = selectCurrency(byCostType.records, choices, context);
  const valid = await buildValidRecords(byCurrency.records, context.currentDate, scheduler);

  const results = await planVehicles(
    groupByVehicle({ ...parsed, records: valid.records }, vehicleIndex),
    {
      ...options,
      database,
      hasConfirmedOdometers: layout.hasConfirmedOdometers ?? false,
    },
  );
  const vehicles = results.map(({ plan }) => plan);
  const currencies = uniq(
    vehicles.flatMap(({ records }) => records.flatMap(({ currency }) => currency ?? [])),
  );

  return {
    fileName,
    format,
    ...calculateTotals(vehicles),
    vehicles,
    costTypes: byCostType.costTypes,
    foreignCurrencies: currencies.filter((currency) => currency !== context.currency),
    skippedRows: [extracted, parsed, byCostType, byCurrency, valid, ...results]
      .flatMap((step) => step.skippedRows)
      .sort((first, second) => first.rowNumber - second.rowNumber),
    ambiguities: [
      ...(separators.length > 1 ? [{ kind: 'separator' as const, options: separators }] : []),
      ...conventions.ambiguities,
      ...byCurrency.ambiguities,
      ...listVehicleAmbiguities(results),
    ],
  };
}
