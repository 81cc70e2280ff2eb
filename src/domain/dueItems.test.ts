import { expect, it } from 'vitest';

import { buildVehicle, TEST_DATE } from '../../dev/testing/builders';
import { buildItemService, buildTrackedItem } from '../../dev/testing/trackedItems';
import { listDueItems, listStaleOdometerItems } from './dueItems';
import { evaluateVehicleHealth } from './vehicleHealth';

function buildState(name: string, currentOdometer: number, soldDate: string | null = null) {
  const vehicle = buildVehicle({ name, soldDate });
  const oil = buildTrackedItem({ lastService: buildItemService('2026-09-01', 0) });
  return {
    vehicle,
    currentOdometer,
    health: evaluateVehicleHealth({ ...vehicle, currentOdometer }, [oil], TEST_DATE),
    usage: { dailyDistance: 50, odometerDate: '2026-12-01' },
  };
}

const STATES = [
  buildState('ok', 7000),
  buildState('due soon', 9000),
  buildState('overdue', 11_000),
  buildState('sold', 9000, '2026-12-01'),
];

it('lists the due items of unsold vehicles, worst first', () => {
  expect(listDueItems(STATES).map(({ vehicle }) => vehicle.name)).toEqual(['overdue', 'due soon']);
});

it('lists the unsold vehicles whose stale odometer probably hides a status change', () => {
  const staleItems = listStaleOdometerItems(STATES, TEST_DATE);

  expect(staleItems.map(({ vehicle }) => vehicle.name)).toEqual(['due soon', 'ok']);
});
