import { describe, expect, it } from 'vitest';

import { buildItemService, buildTrackedItem } from '../../dev/testing/trackedItems';
import type { TrackedItem } from './itemHealth';
import { STANDARD_ITEM_KEYS, type Powertrain } from './model';
import {
  evaluateVehicleHealth,
  findWorstItem,
  listAttentionItems,
  listSetupItems,
} from './vehicleHealth';

const CURRENT_DATE = '2027-01-11';
const CURRENT_ODOMETER = 100_000;

function buildWornItem(key: string, wear: number, overrides: Partial<TrackedItem> = {}) {
  const lastService = buildItemService(CURRENT_DATE, CURRENT_ODOMETER - wear * 10_000);
  return buildTrackedItem({ key, lastService, ...overrides });
}

function evaluateItems(items: TrackedItem[], powertrain: Powertrain = 'petrol') {
  const vehicle = { powertrain, currentOdometer: CURRENT_ODOMETER };
  return evaluateVehicleHealth(vehicle, items, CURRENT_DATE);
}

/** Assigns `wears` to the standard items in checklist order; the rest have no service. */
function buildChecklist(wears: number[]) {
  return STANDARD_ITEM_KEYS.map((key, index) => {
    const wear = wears[index];
    return wear === undefined ? buildTrackedItem({ key }) : buildWornItem(key, wear);
  });
}

describe('score', () => {
  it('is the rounded mean of the known items', () => {
    expect(evaluateItems(buildChecklist([0.1, 0.9, 1.5]))).toMatchObject({
      score: 53,
      knownCount: 3,
      applicableCount: 8,
    });
  });

  it('is null when every item is unknown', () => {
    expect(evaluateItems(buildChecklist([]))).toMatchObject({ score: null, scoreTone: 'unknown' });
  });

  it('leaves out oil and spark plugs on an electric vehicle', () => {
    const health = evaluateItems(buildChecklist([1.5, 0.1]), 'electric');

    expect(health).toMatchObject({ score: 100, knownCount: 1, applicableCount: 6 });
    expect(health.notApplicableItems.map((item) => item.key)).toEqual(['oil', 'spark_plugs']);
  });

  it('leaves out custom items', () => {
    const items = [...buildChecklist([0.1]), buildWornItem('custom', 0.9, { name: 'Inspection' })];

    expect(evaluateItems(items)).toMatchObject({ score: 100, knownCount: 1, applicableCount: 8 });
  });

  it.each([
    [[0.1, 0.9], 80, 'ok'],
    [[0.1, 0.9, 0.9], 73, 'due_soon'],
    [[0.1, 1.5], 50, 'due_soon'],
    [[0.9, 1.5], 30, 'overdue'],
    [[0, 0, 0, 0, 0, 0, 0, 1.5], 88, 'due_soon'],
  ])('for wears %j is %i with tone %s', (wears, score, scoreTone) => {
    expect(evaluateItems(buildChecklist(wears))).toMatchObject({ score, scoreTone });
  });

  it('loses the OK tone to an overdue custom item', () => {
    const items = [buildWornItem('oil', 0.1), buildWornItem('custom', 1.5, { name: 'Belt' })];

    expect(evaluateItems(items)).toMatchObject({ score: 100, scoreTone: 'due_soon' });
  });
});

describe('scheduleSource', () => {
  const manualOil = buildTrackedItem({ source: 'manufacturer' });
  const manualBrakes = buildTrackedItem({ key: 'brakes', source: 'manufacturer' });
  const clearedTires = buildTrackedItem({
    key: 'tires',
    intervalDistance: null,
    intervalDays: null,
  });

  it('is general while one interval is general', () => {
    const items = [manualOil, buildTrackedItem({ key: 'brakes' })];

    expect(evaluateItems(items).scheduleSource).toBe('general');
  });

  it('ignores items without an interval', () => {
    expect(evaluateItems([manualOil, clearedTires]).scheduleSource).toBe('manufacturer');
  });

  it('ignores items that do not apply', () => {
    const items = [buildTrackedItem(), manualBrakes];

    expect(evaluateItems(items, 'electric').scheduleSource).toBe('manufacturer');
  });

  it('is general when no item has an interval', () => {
    expect(evaluateItems([clearedTires]).scheduleSource).toBe('general');
  });
});

describe('item lists', () => {
  const health = evaluateItems([
    buildTrackedItem({ key: 'custom-b', name: 'Wipers' }),
    buildTrackedItem({ key: 'custom-a', name: 'Belt' }),
    ...buildChecklist([0.5, 0.85, 1.2, 0.95, 1.4]).reverse(),
  ]);

  it('orders by status, wear, checklist index and name', () => {
    expect(health.items.map((item) => item.name ?? item.key)).toEqual([
      'suspension',
      'tires',
      'battery',
      'brakes',
      'oil',
      'air_filter',
      'coolant',
      'spark_plugs',
      'Belt',
      'Wipers',
    ]);
  });

  it('lists the items that need attention, worst first', () => {
    expect(listAttentionItems(health).map((item) => item.key)).toEqual([
      'suspension',
      'tires',
      'battery',
      'brakes',
    ]);
  });

  it('offers setup for the standard items without a service', () => {
    expect(listSetupItems(health).map((item) => item.key)).toEqual([
      'air_filter',
      'coolant',
      'spark_plugs',
    ]);
  });

  it('has no worst item while all are unknown', () => {
    expect(findWorstItem(evaluateItems(buildChecklist([])))).toBeUndefined();
  });
});
