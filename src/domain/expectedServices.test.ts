import { describe, expect, it } from 'vitest';

import { buildItemService, buildTrackedItem } from '../../dev/testing/trackedItems';
import { countUnforecastItems, priceService, projectServices } from './expectedServices';
import { evaluateItem, type ItemHealth, type TrackedItem } from './itemHealth';

const CURRENT_DATE = '2027-01-11';
const CURRENT_ODOMETER = 60_000;
const USAGE = { dailyDistance: 100, odometerDate: CURRENT_DATE };

function createItem(
  serviceDate: string,
  serviceOdometer: number,
  overrides: Partial<TrackedItem> = {},
): ItemHealth {
  const lastService = buildItemService(serviceDate, serviceOdometer);
  const item = buildTrackedItem({ lastService, ...overrides });
  return evaluateItem(item, CURRENT_ODOMETER, CURRENT_DATE);
}

describe('projectServices', () => {
  it('expects oil every 10,000 km at 100 km a day after 50, 150, 250 and 350 days', () => {
    expect(projectServices([createItem('2026-11-22', 55_000)], USAGE, CURRENT_DATE)).toMatchObject([
      { firstDate: '2027-03-02', occurrenceCount: 4 },
    ]);
  });

  it('expects an overdue yearly item once, today', () => {
    expect(projectServices([createItem('2025-06-01', 59_000)], null, CURRENT_DATE)).toMatchObject([
      { firstDate: CURRENT_DATE, occurrenceCount: 1 },
    ]);
  });

  it('expects a yearly item that was serviced today on the last day of the 12 months', () => {
    expect(projectServices([createItem(CURRENT_DATE, 60_000)], null, CURRENT_DATE)).toMatchObject([
      { firstDate: '2028-01-11', occurrenceCount: 1 },
    ]);
  });

  it('expects an item that is due soon by distance today when the pace is unknown', () => {
    const brakes = createItem('2027-01-05', 51_000, { intervalDays: null });
    expect(projectServices([brakes], null, CURRENT_DATE)).toMatchObject([
      { firstDate: CURRENT_DATE, occurrenceCount: 1 },
    ]);
  });

  it('omits an item that falls due later', () => {
    const battery = createItem('2026-01-01', 0, { intervalDistance: null, intervalDays: 1460 });
    expect(projectServices([battery], USAGE, CURRENT_DATE)).toEqual([]);
  });

  it('lists the soonest first', () => {
    const items = [
      createItem('2026-12-01', 59_000, { key: 'later' }),
      createItem('2026-12-01', 52_000, { key: 'sooner' }),
    ];
    const keys = projectServices(items, USAGE, CURRENT_DATE).map(({ item }) => item.key);
    expect(keys).toEqual(['sooner', 'later']);
  });
});

describe('countUnforecastItems', () => {
  it('counts items without a last service or a pace, but not those without an interval', () => {
    const items = [
      createItem('2026-12-01', 59_000, { lastService: null }),
      createItem('2026-12-01', 59_000, { intervalDays: null }),
      createItem('2026-12-01', 59_000, { intervalDays: null, intervalDistance: null }),
      createItem('2026-12-01', 59_000),
    ];
    expect(countUnforecastItems(items, null, CURRENT_DATE)).toBe(2);
  });
});

describe('priceService', () => {
  it('prices three services at half of a 90.00 bill for two items', () => {
    const item = createItem('2026-12-01', 59_000);
    const projection = { item, firstDate: CURRENT_DATE, occurrenceCount: 3 };
    const bill = { date: '2026-12-01', totalMinor: 90_00, itemCount: 2 };
    expect(priceService(projection, bill).price?.totalMinor).toBe(135_00);
  });
});
