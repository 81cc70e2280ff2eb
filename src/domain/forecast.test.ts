import { describe, expect, it } from 'vitest';

import { buildItemService, buildTrackedItem } from '../../dev/testing/trackedItems';
import { addDays } from './calendarDate';
import { estimateUsage, forecastDueDate, listProbablyDueItems } from './forecast';
import { evaluateItem, type TrackedItem } from './itemHealth';

const CURRENT_DATE = '2027-01-11';

function buildEntry(ageDays: number, value: number) {
  return { date: addDays(CURRENT_DATE, -ageDays), value };
}

function buildUsage(dailyDistance: number, odometerAgeDays = 0) {
  return { dailyDistance, odometerDate: addDays(CURRENT_DATE, -odometerAgeDays) };
}

function evaluateOil(currentOdometer: number, overrides: Partial<TrackedItem> = {}) {
  const lastService = buildItemService('2026-10-01', 50_000);
  return evaluateItem(
    buildTrackedItem({ lastService, ...overrides }),
    currentOdometer,
    CURRENT_DATE,
  );
}

describe('estimateUsage', () => {
  it('uses the entries of the last 180 days', () => {
    const entries = [buildEntry(10, 58_500), buildEntry(181, 10_000), buildEntry(180, 50_000)];

    expect(estimateUsage(entries, CURRENT_DATE)).toEqual({
      dailyDistance: 50,
      odometerDate: '2027-01-01',
    });
  });

  it('uses the whole log when the recent entries span less than 14 days', () => {
    const entries = [buildEntry(1000, 20_000), buildEntry(13, 49_000), buildEntry(0, 50_000)];

    expect(estimateUsage(entries, CURRENT_DATE)?.dailyDistance).toBe(30);
  });

  it.each([
    ['no entry', []],
    ['a log of 13 days', [buildEntry(13, 49_000), buildEntry(0, 50_000)]],
    ['a falling odometer', [buildEntry(100, 87_000), buildEntry(0, 79_000)]],
  ])('is null for %s', (_, entries) => {
    expect(estimateUsage(entries, CURRENT_DATE)).toBeNull();
  });
});

describe('forecastDueDate', () => {
  it('extrapolates from the latest odometer entry', () => {
    expect(forecastDueDate(evaluateOil(58_000), buildUsage(50, 10))).toEqual({
      date: '2027-02-10',
      isEstimate: true,
    });
  });

  it.each([
    ['comes first', buildUsage(5)],
    ['is all that is known', null],
    ['belongs to a parked vehicle', buildUsage(0)],
  ])('returns the calendar due date when it %s', (_, usage) => {
    expect(forecastDueDate(evaluateOil(51_000), usage)).toEqual({
      date: '2027-10-01',
      isEstimate: false,
    });
  });

  it('makes no estimate more than a century ahead', () => {
    expect(
      forecastDueDate(evaluateOil(51_000, { intervalDays: null }), buildUsage(0.001)),
    ).toBeNull();
  });

  it('is null for an overdue item', () => {
    expect(forecastDueDate(evaluateOil(60_001), buildUsage(50))).toBeNull();
  });
});

describe('listProbablyDueItems', () => {
  it.each([
    ['OK that has probably become due soon', 57_000, buildUsage(50, 31), 1],
    ['due soon that has probably become overdue', 59_000, buildUsage(50, 31), 1],
    ['whose odometer is 30 days old', 57_000, buildUsage(50, 30), 0],
    ['that is probably still OK', 51_000, buildUsage(50, 31), 0],
    ['that is already overdue', 61_000, buildUsage(50, 31), 0],
    ['without a usage estimate', 57_000, null, 0],
  ])('handles an item %s', (_, odometer, usage, expectedCount) => {
    const items = [evaluateOil(odometer)];

    expect(listProbablyDueItems(items, odometer, usage, CURRENT_DATE)).toHaveLength(expectedCount);
  });
});
