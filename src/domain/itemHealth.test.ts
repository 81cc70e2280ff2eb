import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildItemService, buildTrackedItem } from '../../dev/testing/trackedItems';
import { addDays } from './calendarDate';
import { evaluateItem, listStatusChanges } from './itemHealth';

const CURRENT_DATE = '2027-01-11';

function buildOil(ageDays: number, odometer: number | null) {
  return buildTrackedItem({
    lastService: buildItemService(addDays(CURRENT_DATE, -ageDays), odometer),
  });
}

describe('evaluateItem', () => {
  it('takes the calendar wear when it is the larger', () => {
    const item = evaluateItem(buildOil(300, 50_000), 51_000, CURRENT_DATE);

    expect(item.wear).toBeCloseTo(0.82, 2);
    expect(item).toMatchObject({
      status: 'due_soon',
      limitingInterval: 'calendar',
      distance: { remaining: 9000, dueOdometer: 60_000 },
      calendar: { remaining: 65, dueDate: '2027-03-17' },
    });
  });

  it.each([
    [57_999, 'ok'],
    [58_000, 'due_soon'],
    [60_000, 'due_soon'],
    [60_001, 'overdue'],
  ])('rates an odometer of %i as %s', (odometer, status) => {
    expect(evaluateItem(buildOil(0, 50_000), odometer, CURRENT_DATE).status).toBe(status);
  });

  it.each([
    [291, 'ok'],
    [292, 'due_soon'],
    [365, 'due_soon'],
    [366, 'overdue'],
  ])('rates an age of %i days as %s', (ageDays, status) => {
    expect(evaluateItem(buildOil(ageDays, 50_000), 50_000, CURRENT_DATE).status).toBe(status);
  });

  it('counts the due odometer from the last service', () => {
    const item = { ...buildOil(10, 29_711), intervalDistance: 5000 };

    expect(evaluateItem(item, 30_000, CURRENT_DATE).distance?.dueOdometer).toBe(34_711);
  });

  it('uses only the intervals that are set', () => {
    const item = { ...buildOil(2000, 50_000), intervalDays: null };

    expect(evaluateItem(item, 51_000, CURRENT_DATE)).toMatchObject({ status: 'ok', wear: 0.1 });
  });

  it('has no negative wear when the service is dated ahead of the clock', () => {
    const item = { ...buildOil(-1, null), intervalDistance: null };

    expect(evaluateItem(item, 50_000, CURRENT_DATE)).toMatchObject({ status: 'ok', wear: 0 });
  });

  it.each([
    ['service', buildTrackedItem()],
    ['interval', { ...buildOil(10, 50_000), intervalDistance: null, intervalDays: null }],
    ['service_odometer', buildOil(10, null)],
  ])('is unknown when the %s is missing', (missingInput, item) => {
    expect(evaluateItem(item, 51_000, CURRENT_DATE)).toMatchObject({
      status: 'unknown',
      missingInput,
    });
  });

  it('needs no service odometer once the calendar makes the item due', () => {
    expect(evaluateItem(buildOil(300, null), 51_000, CURRENT_DATE).status).toBe('due_soon');
  });

  it.each([
    ['2029-01-01', 'ok'],
    ['2027-02-01', 'due_soon'],
    ['2027-01-10', 'overdue'],
  ])('rates an initial due date of %s as %s', (initialDueDate, status) => {
    const item = buildTrackedItem({ initialDueDate, intervalDays: null });

    expect(evaluateItem(item, 51_000, CURRENT_DATE).status).toBe(status);
  });

  it('ignores the initial due date after the first service', () => {
    const item = { ...buildOil(1, 50_000), initialDueDate: '2026-06-01' };

    expect(evaluateItem(item, 50_000, CURRENT_DATE).calendar?.dueDate).toBe('2028-01-10');
  });
});

describe('listStatusChanges', () => {
  it('dates both changes of an item that is OK', () => {
    expect(listStatusChanges(evaluateItem(buildOil(0, 50_000), 50_000, CURRENT_DATE))).toEqual([
      { date: '2027-10-30', status: 'due_soon' },
      { date: '2028-01-12', status: 'overdue' },
    ]);
  });

  it('is empty for an item with a distance interval only', () => {
    const item = { ...buildOil(0, 50_000), intervalDays: null };

    expect(listStatusChanges(evaluateItem(item, 59_000, CURRENT_DATE))).toEqual([]);
  });

  it('equals the changes found by evaluating every day', () => {
    const scenario = fc.record({
      intervalDays: fc.integer({ min: 1, max: 400 }),
      ageDays: fc.nat(450),
      serviceOdometer: fc.option(fc.integer({ min: 39_000, max: 50_000 })),
    });
    fc.assert(
      fc.property(scenario, ({ intervalDays, ageDays, serviceOdometer }) => {
        const item = { ...buildOil(ageDays, serviceOdometer), intervalDays };
        const currentItem = evaluateItem(item, 50_000, CURRENT_DATE);
        const expectedChanges: { date: string; status: string }[] = [];
        for (let offset = 1; offset <= intervalDays + 1; offset += 1) {
          const date = addDays(CURRENT_DATE, offset);
          const { status } = evaluateItem(item, 50_000, date);
          const previousStatus = expectedChanges.at(-1)?.status ?? currentItem.status;
          if (status !== previousStatus) expectedChanges.push({ date, status });
        }

        expect(listStatusChanges(currentItem)).toEqual(expectedChanges);
      }),
      { seed: 4 },
    );
  });
});
