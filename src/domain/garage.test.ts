import { identity } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildVehicle } from '../../dev/testing/builders';
import { sortGarage } from './garage';
import { describeVehicle, searchVehicles } from './vehicle';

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

  expect(searchVehicles([vehicle], 'OCTAVIA skoda', identity)).toEqual([vehicle]);
});

it('lists a match by name before a match by plate', () => {
  const vehicles = [
    buildVehicle({ name: 'Van 24', plate: 'FLT 8271' }),
    buildVehicle({ name: 'Van 27', plate: 'FLT 1000' }),
  ];

  const matches = searchVehicles(vehicles, 'van 27', identity);

  expect(matches.map(({ name }) => name)).toEqual(['Van 27', 'Van 24']);
});

it('finds no word across the end of the name and the start of the year', () => {
  const vehicle = buildVehicle({ name: 'Van 02', year: 2016 });

  expect(searchVehicles([vehicle], 'van 22', identity)).toEqual([]);
});
