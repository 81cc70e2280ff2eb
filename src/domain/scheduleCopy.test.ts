import { describe, expect, it } from 'vitest';

import { buildVehicle } from '../../dev/testing/builders';
import { buildTrackedItem } from '../../dev/testing/trackedItems';
import type { HealthItem } from './model';
import { copySchedule, planScheduleCopy } from './scheduleCopy';

describe('copySchedule', () => {
  const manualOil = buildTrackedItem({ intervalDistance: 5000, source: 'manufacturer' });

  it('converts the distance and keeps the source for the same model', () => {
    expect(copySchedule(manualOil, buildVehicle({ unit: 'mi' }), buildVehicle())).toEqual({
      intervalDistance: 8047,
      intervalDays: 365,
      source: 'manufacturer',
    });
  });

  it.each([
    ['another model', {}, { model: 'Accord' }],
    ['another year', {}, { year: 2024 }],
    ['two unnamed models', { model: '' }, { model: '' }],
  ])('makes the source general for %s', (_, source, target) => {
    expect(copySchedule(manualOil, buildVehicle(source), buildVehicle(target)).source).toBe(
      'general',
    );
  });
});

describe('planScheduleCopy', () => {
  function planCopy(sourceItems: HealthItem[], targetItems: HealthItem[]) {
    return planScheduleCopy(
      { vehicle: buildVehicle(), items: sourceItems },
      { vehicle: buildVehicle({ id: 'target' }), items: targetItems },
      () => 'new-id',
    );
  }

  it('skips a standard item that does not apply to the target', () => {
    expect(planCopy([buildTrackedItem()], [])).toEqual([]);
  });

  it("adds a missing custom item without the source's due date", () => {
    const inspection = buildTrackedItem({ key: 'a', name: 'Test', initialDueDate: '2027-05-01' });

    expect(planCopy([inspection], [])).toMatchObject([
      { id: 'new-id', key: 'new-id', vehicleId: 'target', name: 'Test', initialDueDate: null },
    ]);
  });

  it('updates a custom item of the same name', () => {
    const sourceItem = buildTrackedItem({ key: 'a', name: 'TEST', intervalDays: 730 });
    const targetItem = buildTrackedItem({ key: 'b', name: 'Test', initialDueDate: '2027-05-01' });

    expect(planCopy([sourceItem], [targetItem])).toMatchObject([
      { id: 'item-b', key: 'b', name: 'Test', intervalDays: 730, initialDueDate: '2027-05-01' },
    ]);
  });
});
