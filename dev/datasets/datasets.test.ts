import { expect, test } from 'vitest';

import { createDataset } from './datasets';

const CURRENT_DATE = '2026-06-15';

test('fleet has 50 vehicles and 20,000 records, of which 5,000 are on the first vehicle', () => {
  const { vehicles, records } = createDataset('fleet', CURRENT_DATE);

  expect(vehicles).toHaveLength(50);
  expect(new Set(records.map((record) => record.id)).size).toBe(20_000);
  expect(records.filter((record) => record.vehicleId === vehicles[0]?.id)).toHaveLength(5000);
});

test('a dataset is the same on every call', () => {
  expect(createDataset('small', CURRENT_DATE)).toEqual(createDataset('small', CURRENT_DATE));
});
