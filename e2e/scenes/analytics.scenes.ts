import type { ServiceRecord, Vehicle } from '@/domain/model';

import type { Dataset } from '../../dev/datasets/dataset';
import { generateFleet } from '../../dev/datasets/generatedFleet';
import { createSampleGarage, SAMPLE_VEHICLE_IDS } from '../../dev/datasets/sampleGarage';
import { PRO_ENTITLEMENT } from '../../dev/fakes/fakeBilling';
import { buildRecord, buildVehicle, TEST_DATE } from '../../dev/testing/builders';
import { defineScene, type SceneContext } from '../support/scene';

const devState = { billing: { entitlement: PRO_ENTITLEMENT } };
const vehicleId = SAMPLE_VEHICLE_IDS.civic;
const IDR_PER_USD = 16_000;

function createLog(vehicle: Partial<Vehicle>, records: Partial<ServiceRecord>[]): Dataset {
  return {
    vehicles: [buildVehicle({ id: vehicleId, ...vehicle })],
    records: records.map((record) => buildRecord(vehicleId, record)),
    readings: [],
  };
}

function createRupiahGarage(): Dataset {
  const { vehicles, records, readings } = createSampleGarage(TEST_DATE);
  return {
    vehicles: vehicles.map((vehicle) => ({
      ...vehicle,
      name: `${vehicle.name} for deliveries in Jakarta`,
      replacementMonthlyCostMinor: 420_00 * IDR_PER_USD,
    })),
    records: records.map((record) => ({
      ...record,
      totalMinor: record.totalMinor * IDR_PER_USD,
      isTotalOverridden: true,
    })),
    readings,
    currency: 'IDR',
  };
}

function selectAllTime({ page }: SceneContext): Promise<void> {
  return page.getByRole('radio', { name: 'All time' }).click();
}

const hugeBillLog = createLog({ replacementMonthlyCostMinor: 350_00 }, [
  { date: '2026-03-01', odometer: 51_000, totalMinor: 45_00, itemKeys: ['oil'] },
  { date: '2026-06-14', odometer: 55_200, totalMinor: 9800_00, category: 'repair' },
  { date: '2026-12-20', odometer: 61_300, totalMinor: 12_50, category: 'part_replacement' },
]);
const twentyYearLog = generateFleet(
  { vehicleCount: 1, recordCount: 240, firstVehicleRecordCount: 240, ownershipDays: 7305 },
  TEST_DATE,
);
const fiftyVehicles = generateFleet(
  { vehicleCount: 50, recordCount: 1000, firstVehicleRecordCount: 20, ownershipDays: 1095 },
  TEST_DATE,
);
const rupiahGarage = createRupiahGarage();

for (const screen of ['statistics', 'analytics']) {
  const path = `/vehicles/${vehicleId}/${screen}`;
  defineScene(screen, { devState, dataset: 'sample', path });
  defineScene(`${screen}-empty`, { devState, dataset: createLog({}, []), path });
  defineScene(`${screen}-one-record`, {
    devState,
    dataset: createLog({}, [{ odometer: 51_000, totalMinor: 200_00 }]),
    path,
  });
  defineScene(`${screen}-huge-bill`, { devState, dataset: hugeBillLog, path });
  defineScene(`${screen}-rupiah`, { devState, dataset: rupiahGarage, path });
  defineScene(`${screen}-20-years`, {
    devState,
    dataset: twentyYearLog,
    path: `/vehicles/${twentyYearLog.vehicles[0]?.id}/${screen}`,
    prepare: screen === 'statistics' ? selectAllTime : undefined,
  });
}

defineScene('statistics-empty-period', {
  dataset: createLog({}, [{ date: '2024-05-01', totalMinor: 200_00 }]),
  path: `/vehicles/${vehicleId}/statistics`,
});
defineScene('statistics-fleet', { dataset: fiftyVehicles, path: '/statistics' });

defineScene('analytics-issue-records', {
  devState,
  dataset: 'sample',
  path: `/vehicles/${vehicleId}/analytics`,
  prepare: ({ page }) => page.getByRole('button', { name: /Routine/ }).click(),
});
defineScene('analytics-replacement-cost', {
  devState,
  dataset: hugeBillLog,
  path: `/vehicles/${vehicleId}/analytics`,
  prepare: ({ page }) => page.getByRole('button', { name: /Replacement cost/ }).click(),
});

defineScene('compare', { devState, dataset: 'sample', path: '/compare' });
defineScene('compare-one-vehicle', { devState, dataset: hugeBillLog, path: '/compare' });
defineScene('compare-rupiah', {
  devState,
  dataset: rupiahGarage,
  path: '/compare',
});
defineScene('compare-fleet', {
  devState,
  dataset: fiftyVehicles,
  path: '/compare',
  async prepare({ page }) {
    await page.getByRole('button', { name: 'Sort by Spend' }).hover();
    await page.mouse.wheel(0, 700);
  },
});
defineScene('compare-selection', {
  devState,
  dataset: 'sample',
  path: '/compare',
  prepare: ({ page }) => page.getByRole('button', { name: 'All 3 vehicles' }).click(),
});
