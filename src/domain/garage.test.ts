import { describe, expect, it } from 'vitest';

import { buildVehicle } from '../../dev/testing/builders';
import { sortGarage } from './garage';
import { describeVehicle, matchesVehicleSearch } from './vehicle';

function buildEntry(name, { unit = 'km', distance = 0, totalSpendMinor = 0, score = null } = {}) {
  return {
    vehicle: buildVehicle({ name, unit, purchaseOdometer: 0 }),
    currentOdometer: distance,
    totalSpendMinor,
    health: { score },
  };
}

function listSortedNames(entries, sortKey) {
  return sortGarage(entries, sortKey).map((entry) => entry.vehicle.name);
}

describe('sortGarage', () => {
  it('puts the lowest score first and an unknown score last', () => {
    const entries = [
      buildEntry('A'),
      buildEntry('B', { score: 100 }),
      buildEntry('C', { score: 0 }),
    ];

    expect(listSortedNames(entries, 'health')).toEqual(['C', 'B', 'A']);
  });

  it('compares rates in one unit', () => {
    const entries = [
      buildEntry('A', { unit: 'mi', distance: 100, totalSpendMinor: 1500 }),
      buildEntry('B', { unit: 'km', distance: 100, totalSpendMinor: 1000 }),
    ];

    expect(listSortedNames(entries, 'costPerDistance')).toEqual(['B', 'A']);
  });

  it('compares odometers in one unit', () => {
    const entries = [
      buildEntry('A', { unit: 'km', distance: 150 }),
      buildEntry('B', { unit: 'mi', distance: 100 }),
    ];

    expect(listSortedNames(entries, 'odometer')).toEqual(['B', 'A']);
  });

  it('puts the highest spend first', () => {
    const entries = [buildEntry('A'), buildEntry('B', { totalSpendMinor: 1 })];

    expect(listSortedNames(entries, 'spend')).toEqual(['B', 'A']);
  });
});

it('describes a vehicle without its unknown parts', () => {
  expect(describeVehicle(buildVehicle({ year: null, make: '', plate: 'X 1' }))).toBe('Civic · X 1');
});

it('searches without regard to case, accents or word order', () => {
  const vehicle = buildVehicle({ make: 'Škoda', model: 'Octavia' });

  expect(matchesVehicleSearch(vehicle, 'OCTAVIA skoda')).toBe(true);
});
